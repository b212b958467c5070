import { StackActions, useNavigation } from '@react-navigation/native';
import { customerSchema, type Customer } from '@sunrafter/shared/entities/customer';
import { requestSchema, requestSources, type Request } from '@sunrafter/shared/entities/request';
import { sitePin } from '@sunrafter/shared/text/addresses';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';
import { Divider } from '../../components/Card';
import { AssigneeField } from '../../components/form/AssigneeField';
import { ChoiceField, ChoiceInput } from '../../components/form/ChoiceField';
import { MomentField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useForm, valuesOf } from '../../components/form/useForm';
import { showToast } from '../../components/Toasts';
import { WithOpenedRecord } from '../../components/WithRecord';
import { useTable } from '../../hooks/useRecords';
import { useEditor } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import type { Edit } from '../../sync/Editor';
import { ContactFields } from '../customers/ContactFields';
import { CustomerField } from '../customers/CustomerField';

const forKnownCustomer = requestSchema.pick([
  'customerId',
  'siteAddress',
  'source',
  'assigneeId',
  'nextActionAt',
  'notes',
]);
const forNewCustomer = forKnownCustomer
  .omit(['customerId'])
  .concat(customerSchema.pick(['type', 'name', 'phone', 'email']));

interface Props {
  request?: Request;
  /** Whom a new request is from, if that is known. */
  customer?: Customer;
  goesBack: boolean;
}

function RequestForm({ request, customer, goesBack }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useEditor();
  const customers = useTable('customer');
  const isFromAnyone = !request && !customer;
  const [isNewCustomer, setNewCustomer] = useState(isFromAnyone);

  function requestEdit(values: InferType<typeof forKnownCustomer>): Edit {
    const fields = { ...values, ...sitePin(values.siteAddress, request, customers.get(values.customerId)) };
    return request ? editor.update('request', request, fields) : editor.create('request', fields);
  }

  function editsWithCustomer({ type, name, phone, email, ...fields }: InferType<typeof forNewCustomer>): Edit[] {
    const created = editor.create('customer', { type, name, phone, email, address: fields.siteAddress });
    return [created, requestEdit({ ...fields, customerId: created.recordId })];
  }

  const form = useForm({
    schema: isNewCustomer ? forNewCustomer : forKnownCustomer,
    initialValues: {
      ...valuesOf(forNewCustomer),
      ...valuesOf(
        forKnownCustomer,
        request ?? { source: 'phone', customerId: customer?.id, siteAddress: customer?.address ?? '' },
      ),
    },
    async onSubmit(values) {
      const edits = 'customerId' in values ? [requestEdit(values)] : editsWithCustomer(values);
      await editor.save(...edits);
      showToast(t('common.saved'));
      if (goesBack) navigation.goBack();
      else navigation.dispatch(StackActions.replace('Request', { id: edits.at(-1)!.recordId }));
    },
  });

  /** The site follows the customer's address until the user has typed one of their own. */
  function pickCustomer({ id, address }: Customer): void {
    const { customerId, siteAddress } = form.values;
    const isOwnSite = siteAddress && (request || siteAddress !== customers.get(customerId)?.address);
    setNewCustomer(false);
    void form.setValues({ ...form.values, customerId: id, siteAddress: isOwnSite ? siteAddress : (address ?? '') });
  }

  return (
    <FormScreen form={form} title={t(request ? 'requests.edit' : 'requests.add')}>
      {isFromAnyone && customers.size > 0 && (
        <ChoiceInput
          label={t('requests.form.from')}
          value={isNewCustomer}
          onChange={setNewCustomer}
          options={[
            { value: true, label: t('requests.form.newCustomer') },
            { value: false, label: t('requests.form.knownCustomer') },
          ]}
        />
      )}
      {isNewCustomer && (
        <>
          <ContactFields offer="use" onAccept={pickCustomer} />
          <Divider />
        </>
      )}
      {!isNewCustomer && !request?.projectId && (
        <CustomerField name="customerId" label={t('terms.entity.customer')} onPick={pickCustomer} />
      )}
      <TextField
        name="siteAddress"
        kind="name"
        label={t('requests.form.siteAddress')}
        hint={isNewCustomer ? t('requests.form.siteHint') : undefined}
      />
      <TextField name="notes" kind="notes" label={t('requests.notes')} placeholder={t('requests.form.notesHint')} />
      <ChoiceField
        name="source"
        label={t('requests.source')}
        options={requestSources.map((value) => ({ value, label: t(`terms.requestSource.${value}`) }))}
      />
      <AssigneeField name="assigneeId" label={t('requests.assignee')} />
      <MomentField name="nextActionAt" clearable label={t('requests.nextAction')} hint={t('requests.nextActionHint')} />
    </FormScreen>
  );
}

export function RequestFormScreen({ route: { params } }: ScreenProps<'RequestForm'>): ReactElement {
  return params?.id ? (
    <WithOpenedRecord entity="request" id={params.id}>
      {(request) => <RequestForm request={request} goesBack />}
    </WithOpenedRecord>
  ) : (
    <WithOpenedRecord entity="customer" id={params?.customerId}>
      {(customer) => <RequestForm customer={customer} goesBack={params?.then === 'back'} />}
    </WithOpenedRecord>
  );
}
