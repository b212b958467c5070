import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { InfoRow } from '../../components/Rows';

/** A `CardList` row that shows the customer's name and opens the customer's screen. */
export function CustomerLinkRow({ customerId, name }: { customerId: string; name?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <InfoRow
      label={t('terms.entity.customer')}
      value={name}
      trailing={<Icon icon={ChevronRight} size={18} />}
      onPress={() => navigation.navigate('Customer', { id: customerId })}
    />
  );
}
