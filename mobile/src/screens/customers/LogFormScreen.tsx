import { useNavigation } from '@react-navigation/native';
import { can } from '@sunrafter/shared/entities/access';
import { contactKinds, contactLogSchema, type ContactLog } from '@sunrafter/shared/entities/contactLog';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/ChoiceField';
import { MomentField } from '../../components/form/DateField';
import { DeleteButton } from '../../components/form/DeleteButton';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useForm, valuesOf } from '../../components/form/useForm';
import { showToast } from '../../components/Toasts';
import { WithOpenedRecord } from '../../components/WithRecord';
import { useRecord } from '../../hooks/useRecords';
import { useEditor } from '../../hooks/useServices';
import { useActor } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { CustomerField } from './CustomerField';

const schema = contactLogSchema.omit(['authorId']);

function LogForm({ entry, customerId = entry?.customerId }: { entry?: ContactLog; customerId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useEditor();
  const actor = useActor();
  const customer = useRecord('customer', customerId);
  const [openedAt] = useState(() => new Date().toISOString());
  const form = useForm({
    schema,
    initialValues: valuesOf(schema, entry ?? { customerId, kind: 'call', at: openedAt }),
    async onSubmit(values) {
      await editor.save(entry ? editor.update('contactLog', entry, values) : editor.create('contactLog', values));
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t(entry ? 'customers.log.edit' : 'customers.log.add')} subtitle={customer?.name}>
      {!customerId && <CustomerField name="customerId" label={t('terms.entity.customer')} />}
      <ChoiceField
        name="kind"
        label={t('customers.log.kind')}
        options={contactKinds.map((value) => ({ value, label: t(`terms.contactKind.${value}`) }))}
      />
      <TextField name="text" kind="notes" label={t('customers.log.text')} autoFocus={!entry} />
      <MomentField name="at" label={t('customers.log.at')} />
      {entry && can(actor, 'delete', 'contactLog', entry) && (
        <DeleteButton
          entity="contactLog"
          id={entry.id}
          name={t('customers.log.thisEntry')}
          label={t('customers.log.delete')}
        />
      )}
    </FormScreen>
  );
}

export function LogFormScreen({ route: { params } }: ScreenProps<'LogForm'>): ReactElement {
  return (
    <WithOpenedRecord entity="contactLog" id={params?.id}>
      {(entry) => <LogForm entry={entry} customerId={params?.customerId} />}
    </WithOpenedRecord>
  );
}
