import { useNavigation } from '@react-navigation/native';
import { can } from '@sunrafter/shared/entities/access';
import type { Customer } from '@sunrafter/shared/entities/customer';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ContactActions } from '../../components/ContactActions';
import { IconButton } from '../../components/Disc';
import { InfoRow } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { SyncMark } from '../../components/SyncMark';
import { WithRecord } from '../../components/WithRecord';
import { useContactLinks } from '../../hooks/useContactLinks';
import { useDelete } from '../../hooks/useDelete';
import { useRecord } from '../../hooks/useRecords';
import { useActor } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { CustomerRecords } from './CustomerRecords';
import { LogAction } from './LogList';

const TAGS_IN_HEADER = 2;

function CustomerDetail({ customer }: { customer: Customer }): ReactElement {
  const { id, name, type, tags } = customer;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actor = useActor();
  const deleteRecord = useDelete();
  const links = useContactLinks(customer);
  const owner = useRecord('member', customer.ownerId);
  const reach = [
    ['phone', links.call],
    ['email', links.write],
    ['address', links.navigate],
  ] as const;

  async function remove(): Promise<void> {
    if (await deleteRecord('customer', id, name)) navigation.goBack();
  }

  return (
    <Screen
      title={name}
      subtitle={[t(`terms.customerType.${type}`), tags.slice(0, TAGS_IN_HEADER).join(', ')].filter(Boolean).join(' · ')}
      actions={
        <IconButton
          icon={Pencil}
          label={t('customers.edit')}
          onPress={() => navigation.navigate('CustomerForm', { id })}
        />
      }
    >
      <ContactActions customer={customer}>
        <LogAction customerId={id} />
      </ContactActions>
      <CardList>
        {reach.map(([field, open]) => (
          <InfoRow
            key={field}
            label={t(`customers.${field}`)}
            value={customer[field]}
            trailing={<SyncMark id={id} field={field} />}
            onPress={open}
          />
        ))}
        <InfoRow label={t('customers.owner')} value={owner?.name} trailing={<SyncMark id={id} field="ownerId" />} />
        {tags.length > TAGS_IN_HEADER && (
          <InfoRow
            label={t('customers.tags.label')}
            value={tags.join(', ')}
            trailing={<SyncMark id={id} field="tags" />}
          />
        )}
      </CardList>
      <CustomerRecords customerId={id} />
      {can(actor, 'delete', 'customer', customer) && (
        <Button variant="link" icon={Trash} label={t('customers.delete')} onPress={remove} />
      )}
    </Screen>
  );
}

export function CustomerScreen({ route }: ScreenProps<'Customer'>): ReactElement {
  return (
    <WithRecord entity="customer" id={route.params.id}>
      {(customer) => <CustomerDetail customer={customer} />}
    </WithRecord>
  );
}
