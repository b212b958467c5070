import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { number, object, type InferType } from 'yup';
import { useEngine } from '../../hooks/useServices';
import { ignore } from '../../sync/Shelf';
import { draftSchema, type Draft } from './draft';

/** `version` is that of the design which the work began from, so that a colleague's later edit counts as unseen. */
const keptSchema = object({ draft: draftSchema.required(), version: number() });

export type KeptWork = InferType<typeof keptSchema>;

/**
 * Keeps unsaved work on the device, and hands it back after a reload, a crash or the system ending the app. It is
 * dropped once it is saved, or when the user leaves the screen and so discards it.
 */
export function useKeptWork(
  name: string,
  { draft, version }: { draft: Draft | undefined; version: number | undefined },
  onFound: (work: KeptWork) => void,
): void {
  const { drafts } = useEngine();
  const navigation = useNavigation();
  const key = `roof/${name}`;
  const [firstKey] = useState(key);
  const [hasLooked, setLooked] = useState(false);

  const handBack = useEffectEvent((work: KeptWork | undefined) => {
    if (work && !draft) onFound(work);
    setLooked(true);
  });
  useEffect(() => void drafts.readValue(firstKey, keptSchema).then((work) => handBack(work)), [drafts, firstKey]);

  useEffect(() => {
    if (!hasLooked) return;
    const drop = (): void => void drafts.remove([firstKey, key]).catch(ignore);
    if (!draft) return drop();

    drafts.writeValue(key, { draft, version }).catch(ignore);
    let isLeaving = false;
    const stopListening = navigation.addListener('beforeRemove', () => (isLeaving = true));
    return () => {
      stopListening();
      if (isLeaving) drop();
    };
  }, [drafts, navigation, hasLooked, firstKey, key, draft, version]);
}
