import { StackActions, useNavigation } from '@react-navigation/native';
import { customerSchema, type Customer } from '@sunrafter/shared/entities/customer';
import { pinAfterMove } from '@sunrafter/shared/text/addresses';
import { withTypedTags } from '@sunrafter/shared/text/tags';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AssigneeField } from '../../components/form/AssigneeField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useForm, valuesOf } from '../../components/form/useForm';
import { showToast } from '../../components/Toasts';
import { WithOpenedRecord } from '../../components/WithRecord';
import { useEditor } from '../../hooks/useServices';
import { useActor } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { ContactFields } from './ContactFields';
import { TagsField, typedTagField } from './TagsField';
import { useTags } from './useTags';

const schema = customerSchema.omit(['lat', 'lng']).shape(typedTagField);

function CustomerForm({ customer }: { customer?: Customer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useEditor();
  const actor = useActor();
  const tagsInUse = useTags();
  const form = useForm({
    schema,
    initialValues: valuesOf(schema, customer ?? { ownerId: actor.id }),
    async onSubmit({ typedTag, ...values }) {
      const fields = { ...values, tags: withTypedTags(values.tags, typedTag, tagsInUse) };
      const edit = customer
        ? editor.update('customer', customer, { ...fields, ...pinAfterMove(customer.address, fields.address) })
        : editor.create('customer', fields);
      await editor.save(edit);
      showToast(t('common.saved'));
      if (customer) navigation.goBack();
      else navigation.dispatch(StackActions.replace('Customer', { id: edit.recordId }));
    },
  });
  return (
    <FormScreen form={form} title={t(customer ? 'customers.edit' : 'customers.add')}>
      <ContactFields offer="open" onAccept={({ id }) => navigation.navigate('Customer', { id })} />
      <TextField name="address" kind="name" label={t('customers.address')} />
      <TagsField />
      <AssigneeField name="ownerId" label={t('customers.owner')} />
    </FormScreen>
  );
}

export function CustomerFormScreen({ route }: ScreenProps<'CustomerForm'>): ReactElement {
  return (
    <WithOpenedRecord entity="customer" id={route.params?.id}>
      {(customer) => <CustomerForm customer={customer} />}
    </WithOpenedRecord>
  );
}
