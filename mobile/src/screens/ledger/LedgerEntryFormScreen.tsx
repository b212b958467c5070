import { useNavigation } from '@react-navigation/native';
import { ledgerEntrySchema, ledgerKinds, type LedgerEntry } from '@sunrafter/shared/entities/ledgerEntry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DayField } from '../../components/form/DateField';
import { DeleteButton } from '../../components/form/DeleteButton';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';
import { useForm, valuesOf } from '../../components/form/useForm';
import { showToast } from '../../components/Toasts';
import { WithOpenedRecord } from '../../components/WithRecord';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { useEditor } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { ProjectField } from '../projects/ProjectField';
import { CategoryField } from './CategoryField';

const schema = ledgerEntrySchema.omit(['byId']);

function EntryForm({ entry, start }: { entry?: LedgerEntry; start: Partial<LedgerEntry> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useEditor();
  const format = useFormat();
  const form = useForm({
    schema,
    initialValues: valuesOf(schema, entry ?? start),
    async onSubmit(values) {
      await editor.save(entry ? editor.update('ledgerEntry', entry, values) : editor.create('ledgerEntry', values));
      showToast(t('ledger.savedIn', { month: format.month(values.date) }));
      navigation.goBack();
    },
  });
  const kind = form.values.kind!;
  return (
    <FormScreen form={form} title={entry ? t('ledger.edit') : t(`ledger.add.${kind}`)}>
      <ChoiceField
        name="kind"
        label={t('ledger.kind')}
        options={ledgerKinds.map((value) => ({ value, label: t(`terms.ledgerKind.${value}`) }))}
      />
      <NumberField
        name="amount"
        label={t('ledger.amount')}
        unit={format.currencySymbol}
        hint={kind === 'expense' && form.values.projectId ? t('ledger.stockHint') : undefined}
      />
      <DayField name="date" label={t('ledger.date')} />
      <CategoryField name="category" kind={kind} />
      <ProjectField name="projectId" optional />
      <TextField name="note" kind="notes" label={t('ledger.note')} optional />
      {entry && (
        <DeleteButton
          entity="ledgerEntry"
          id={entry.id}
          name={t(`ledger.named.${entry.kind}`, { amount: format.money(entry.amount) })}
          label={t('ledger.delete')}
        />
      )}
    </FormScreen>
  );
}

export function LedgerEntryFormScreen({ route: { params } }: ScreenProps<'LedgerEntryForm'>): ReactElement {
  const start = {
    projectId: params?.projectId,
    kind: ledgerKinds.find((known) => known === params?.kind) ?? 'expense',
    date: useToday(),
  };
  return (
    <WithOpenedRecord entity="ledgerEntry" id={params?.id}>
      {(entry) => <EntryForm entry={entry} start={start} />}
    </WithOpenedRecord>
  );
}
