import type { FileRecord } from '@sunrafter/shared/entities/fileRecord';
import { useEffect, useState } from 'react';
import type { Variant } from '../sync/LocalFiles';
import { useEngine } from './useServices';
import { useAppSelector } from './useStore';

export interface FileUri {
  uri?: string;
  error?: unknown;
  retry(): void;
}

/** A local URI for a stored file. It is downloaded if need be, and a failure is retried when the connection returns. */
export function useFileUri(file: FileRecord | undefined, variant: Variant): FileUri {
  const { files } = useEngine();
  const isOffline = useAppSelector(({ sync }) => sync.status.isOffline);
  const [tries, setTries] = useState(0);
  const [outcome, setOutcome] = useState<{ key: string; uri?: string; error?: unknown }>();
  const { id, mime } = file ?? {};
  const key = `${id} ${variant} ${tries}`;

  useEffect(() => {
    if (!id || !mime) return;
    let isWanted = true;
    files.open({ id, mime }, variant).then(
      (uri) => isWanted && setOutcome({ key, uri }),
      (error: unknown) => isWanted && setOutcome({ key, error }),
    );
    return () => void (isWanted = false);
  }, [files, id, mime, variant, key, isOffline]);

  return { ...(outcome?.key === key && outcome), retry: () => setTries(tries + 1) };
}
