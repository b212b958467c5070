import { useNavigation } from '@react-navigation/native';
import { companySchema, type Company } from '@sunrafter/shared/entities/company';
import { isLogo } from '@sunrafter/shared/entities/fileRecord';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { mixed } from 'yup';
import { useConfirm } from '../../components/Confirm';
import { CurrencyField } from '../../components/form/CurrencyField';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';
import { useForm, valuesOf } from '../../components/form/useForm';
import { Row, Stack } from '../../components/Layout';
import { Section } from '../../components/Section';
import { showToast } from '../../components/Toasts';
import { WithOpenedRecord } from '../../components/WithRecord';
import { useEditor } from '../../hooks/useServices';
import { useActor, useAppStore } from '../../hooks/useStore';
import { selectWaiting } from '../../store/syncSelectors';
import type { Edit, LocalFile } from '../../sync/Editor';
import { LogoField } from './LogoField';

const schema = companySchema.omit(['stageNames', 'statusNames']).shape({ newLogo: mixed<LocalFile>().nullable() });

function CompanyForm({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const editor = useEditor();
  const confirm = useConfirm();

  /** A removed logo that still waits to upload would link itself again on arrival. */
  function dropWaitingLogos(): Edit[] {
    const state = store.getState();
    return selectWaiting(state).flatMap(({ recordId }) => {
      const file = state.sync.view.get('fileRecord', recordId);
      return file && isLogo(file) ? editor.delete('fileRecord', file.id) : [];
    });
  }

  const confirmCurrency = (to: string): Promise<boolean> =>
    confirm({
      title: t('admin.company.newCurrency.title', { to }),
      message: t('admin.company.newCurrency.message', { from: company.currency, to }),
      confirmLabel: t('admin.company.newCurrency.confirm'),
    });

  const form = useForm({
    schema,
    initialValues: valuesOf(schema, company),
    async onSubmit({ newLogo, ...values }) {
      if (values.currency !== company.currency && !(await confirmCurrency(values.currency))) return;
      const logoEdits = newLogo ? [editor.upload(newLogo, {})] : values.logoFileId ? [] : dropWaitingLogos();
      await editor.save(editor.update('company', company, values), ...logoEdits);
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('admin.company.title')}>
      <LogoField />
      <TextField name="name" kind="name" label={t('admin.company.name')} />
      <TextField name="address" kind="name" label={t('admin.company.address')} />
      <TextField name="phone" kind="phone" label={t('admin.company.phone')} />
      <TextField name="email" kind="email" label={t('admin.email')} />
      <TextField name="taxId" kind="code" label={t('admin.company.taxId')} />
      <CurrencyField name="currency" label={t('admin.company.currency')} />
      <Section title={t('admin.company.quotes')}>
        <Stack gap="lg">
          <Row align="flex-start" gap="md">
            <NumberField grow name="defaultVatPct" label={t('admin.company.vat')} unit="%" />
            <NumberField
              grow
              name="quoteValidityDays"
              label={t('admin.company.validity')}
              unit={t('admin.company.days')}
            />
          </Row>
          <TextField
            name="quoteTerms"
            kind="notes"
            label={t('admin.company.terms')}
            hint={t('admin.company.termsHint')}
          />
        </Stack>
      </Section>
    </FormScreen>
  );
}

export function CompanyFormScreen(): ReactElement {
  return (
    <WithOpenedRecord entity="company" id={useActor().companyId}>
      {(company) => <CompanyForm company={company!} />}
    </WithOpenedRecord>
  );
}
