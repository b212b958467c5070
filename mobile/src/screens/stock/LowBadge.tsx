import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';

/** Marks an item that is at or below its minimum. */
export function LowBadge({ qty }: { qty: number }): ReactElement {
  const { t } = useTranslation();
  return qty > 0 ? (
    <Badge icon={TriangleAlert} tone="warning" label={t('stock.low')} />
  ) : (
    <Badge icon={TriangleAlert} tone="error" label={t('stock.out')} />
  );
}
