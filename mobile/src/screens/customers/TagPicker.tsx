import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { PickerSheet } from '../../components/PickerSheet';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useTags } from './useTags';

export function TagPicker({ onPick, onClose }: { onPick(tag: string): void; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <PickerSheet
      title={t('customers.tags.filter')}
      items={useTags()}
      describe={({ name, count }) => ({
        title: name,
        leading: <Icon icon={Tag} size={18} />,
        trailing: (
          <Text variant="small" tone="muted" tabular>
            {format.number(count)}
          </Text>
        ),
      })}
      empty={<EmptyState icon={Tag} title={t('customers.tags.none')} message={t('customers.tags.noneHint')} />}
      onPick={({ name }) => onPick(name)}
      onClose={onClose}
    />
  );
}
