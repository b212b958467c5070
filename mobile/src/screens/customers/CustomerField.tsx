import type { Customer } from '@sunrafter/shared/entities/customer';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import type { FormFieldProps } from '../../components/form/Field';
import { PickerField } from '../../components/form/PickerField';
import { useTable } from '../../hooks/useRecords';
import { byName } from '../../store/orders';
import { customerKey } from '../../store/searchKeys';

/** Picks an existing customer, found by name, phone, email, address or tag. */
export function CustomerField({
  onPick,
  ...field
}: FormFieldProps & { onPick?(customer: Customer): void }): ReactElement {
  const { t } = useTranslation();
  const customers = useTable('customer');
  return (
    <PickerField
      {...field}
      items={customers.sortedBy(byName)}
      keyOf={customerKey}
      describe={({ name, address, phone, email }) => ({
        title: name,
        subtitle: address ?? phone ?? email,
        leading: <Avatar name={name} />,
      })}
      empty={<EmptyState icon={Users} title={t('customers.empty.title')} message={t('customers.empty.addFirst')} />}
      onPick={(customer) => customer && onPick?.(customer)}
    />
  );
}
