import { useNavigation } from '@react-navigation/native';
import type { LedgerEntry } from '@sunrafter/shared/entities/ledgerEntry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '../../components/Layout';
import { ListRow } from '../../components/Rows';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';

/** An income or expense in a `CardList`. It opens the entry's form. */
export function EntryRow({ entry, showsProject }: { entry: LedgerEntry; showsProject?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { id, kind, amount, date, category, note } = entry;
  const project = useRecord('project', showsProject ? entry.projectId : null);
  return (
    <ListRow
      title={category || t(`terms.ledgerKind.${kind}`)}
      subtitle={[project?.name, note].filter(Boolean).join(' · ')}
      trailing={
        <Stack gap="none" align="flex-end">
          <Text variant="strong" tone={kind === 'income' ? 'success' : 'text'} tabular>
            {kind === 'income' ? `+${format.money(amount)}` : format.money(-amount)}
          </Text>
          <Row gap="xs">
            <SyncMark id={id} />
            <Text variant="caption" tone="muted">
              {format.nearDay(date)}
            </Text>
          </Row>
        </Stack>
      }
      onPress={() => navigation.navigate('LedgerEntryForm', { id })}
    />
  );
}
