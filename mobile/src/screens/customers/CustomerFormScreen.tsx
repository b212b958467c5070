import { useNavigation } from '@react-navigation/native';
import { customerSchema, customerTypes, type Customer } from '@sunrafter/shared/entities/customer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useForm, valuesOf } from '../../components/form/useForm';
import { showToast } from '../../components/Toasts';
import { WithOpenedRecord } from '../../components/WithRecord';
import { useEditor } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';

const schema = customerSchema.pick(['type', 'name', 'phone', 'email', 'address']);

function CustomerForm({ customer }: { customer?: Customer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useEditor();
  const form = useForm({
    schema,
    initialValues: valuesOf(schema, customer),
    async onSubmit(values) {
      await editor.save(customer ? editor.update('customer', customer, values) : editor.create('customer', values));
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title={t(customer ? 'customers.edit' : 'customers.add')}>
      <ChoiceField
        name="type"
        label={t('customers.type')}
        options={customerTypes.map((value) => ({ value, label: t(`terms.customerType.${value}`) }))}
      />
      <TextField name="name" kind="name" label={t('customers.name')} />
      <TextField name="phone" kind="phone" label={t('customers.phone')} />
      <TextField name="email" kind="email" label={t('customers.email')} />
      <TextField name="address" kind="name" label={t('customers.address')} />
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
