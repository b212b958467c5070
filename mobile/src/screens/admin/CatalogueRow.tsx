import type { StockItem } from '@sunrafter/shared/entities/stockItem';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { ListRow } from '../../components/Rows';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { itemIcons } from '../stock/itemIcons';
import { specRows, specUnits } from './itemForm';

export function CatalogueRow({ item, onPress }: { item: StockItem; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, kind, name, sku, specs, unit, unitPrice } = item;
  const mainSpec = specRows[kind]?.[0]?.[0];
  const rating = mainSpec && specs[mainSpec] && `${format.number(specs[mainSpec])}\u00a0${specUnits[mainSpec]}`;
  return (
    <CardList>
      <ListRow
        icon={itemIcons[kind]}
        title={name}
        subtitle={[t(`terms.itemKind.${kind}`), rating, sku].filter(Boolean).join(' · ')}
        trailing={
          <Stack gap="none" align="flex-end">
            <Row gap="xs">
              <SyncMark id={id} />
              <Text variant="strong" tabular>
                {format.money(unitPrice)}
              </Text>
            </Row>
            {unit ? (
              <Text variant="caption" tone="muted">
                {`/ ${unit}`}
              </Text>
            ) : null}
          </Stack>
        }
        onPress={onPress}
      />
    </CardList>
  );
}
