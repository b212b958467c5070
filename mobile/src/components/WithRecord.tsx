import { useNavigation } from '@react-navigation/native';
import type { EntityName, RecordOf } from '@sunrafter/shared/entities';
import { Refusal } from '@sunrafter/shared/problems';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../hooks/useErrorText';
import { useRecord } from '../hooks/useRecords';
import { useAppSelector, useIsFirstSync } from '../hooks/useStore';
import { selectRefused } from '../store/syncSelectors';
import { Button } from './Button';
import { EmptyState, Loading } from './EmptyState';
import { Screen } from './Screen';

function MissingRecord({ entity, id }: { entity: EntityName; id: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const errorText = useErrorText();
  const isFirstSync = useIsFirstSync();
  const problem = useAppSelector(
    (state) => selectRefused(state).find(({ op, recordId }) => op === 'create' && recordId === id)?.error,
  );
  return (
    <Screen title={t(`terms.entity.${entity}`)}>
      {problem ? (
        <EmptyState icon={CloudAlert} title={t('common.missing.refused')} message={errorText(Refusal.from(problem))}>
          <Button label={t('common.missing.review')} onPress={() => navigation.navigate('Sync')} />
        </EmptyState>
      ) : isFirstSync ? (
        <Loading />
      ) : (
        <EmptyState icon={SearchX} title={t('common.missing.title')} message={t('common.missing.message')} />
      )}
    </Screen>
  );
}

interface Props<E extends EntityName, R> {
  entity: E;
  children(record: R): ReactElement;
}

/** For a detail screen: the live record, or else a screen that says why there is none. */
export function WithRecord<E extends EntityName>({
  entity,
  id,
  children,
}: Props<E, RecordOf<E>> & { id: string }): ReactElement {
  const record = useRecord(entity, id);
  return record ? <Fragment key={id}>{children(record)}</Fragment> : <MissingRecord entity={entity} id={id} />;
}

/** For a form: the record as it was when the form opened, whatever happens to it meanwhile. Without an id, the form is for a new one. */
export function WithOpenedRecord<E extends EntityName>({
  entity,
  id,
  children,
}: Props<E, RecordOf<E> | undefined> & { id: string | undefined }): ReactElement {
  const live = useRecord(entity, id);
  const [opened, setOpened] = useState(live);
  if (opened?.id !== id && opened !== live) setOpened(live);
  return id && !opened ? (
    <MissingRecord entity={entity} id={id} />
  ) : (
    <Fragment key={opened?.id}>{children(opened)}</Fragment>
  );
}
