import { useNavigation } from '@react-navigation/native';
import { can } from '@sunrafter/shared/entities/access';
import type { Request } from '@sunrafter/shared/entities/request';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ContactActions } from '../../components/ContactActions';
import { IconButton } from '../../components/Disc';
import { Screen } from '../../components/Screen';
import { WithRecord } from '../../components/WithRecord';
import { useDelete } from '../../hooks/useDelete';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import { useActor } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { LogAction } from '../customers/LogList';
import { RequestFacts } from './RequestFacts';
import { RequestWork } from './RequestWork';
import { StatusCard } from './StatusCard';

function RequestDetail({ request }: { request: Request }): ReactElement {
  const { id, customerId, createdAt } = request;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const actor = useActor();
  const deleteRecord = useDelete();
  const customer = useRecord('customer', customerId);

  async function remove(): Promise<void> {
    if (await deleteRecord('request', id, t('requests.thisRequest'))) navigation.goBack();
  }

  return (
    <Screen
      title={customer?.name ?? t('terms.entity.request')}
      subtitle={[t('terms.entity.request'), format.nearDay(createdAt)].join(' · ')}
      actions={
        <IconButton
          icon={Pencil}
          label={t('requests.edit')}
          onPress={() => navigation.navigate('RequestForm', { id })}
        />
      }
    >
      <ContactActions customer={customer} site={request}>
        <LogAction customerId={customerId} />
      </ContactActions>
      <StatusCard request={request} />
      <RequestFacts request={request} customer={customer} />
      <RequestWork requestId={id} customerId={customerId} />
      {!request.projectId && can(actor, 'delete', 'request', request) && (
        <Button variant="link" icon={Trash} label={t('requests.delete')} onPress={remove} />
      )}
    </Screen>
  );
}

export function RequestScreen({ route }: ScreenProps<'Request'>): ReactElement {
  return (
    <WithRecord entity="request" id={route.params.id}>
      {(request) => <RequestDetail request={request} />}
    </WithRecord>
  );
}
