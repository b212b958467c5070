import { isDay } from '@sunrafter/shared/dates';
import { entities, type EntityName } from '@sunrafter/shared/entities';
import type { AnyRecord } from '@sunrafter/shared/entities/entity';
import type { Fields } from '@sunrafter/shared/sync/wire';
import { invalid } from '@sunrafter/shared/validation/check';
import { isInstant } from '@sunrafter/shared/validation/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from 'yup';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DayField, MomentField } from '../../components/form/DateField';
import type { FormFieldProps } from '../../components/form/Field';
import { FormSheet } from '../../components/form/FormSheet';
import { NumberField } from '../../components/form/NumberField';
import { PickerField } from '../../components/form/PickerField';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/Toasts';
import { useRecords } from '../../hooks/useRecords';
import { useEditor } from '../../hooks/useServices';
import { newestFirst } from '../../store/orders';
import { isUpload, type PendingChange } from '../../sync/pendingChange';
import type { RefusedGroup } from '../../sync/refusedGroups';
import { subjectOf } from '../../sync/subject';
import { useChangeWords } from './useChangeWords';
import { useValueWords } from './useValueWords';

const LONGEST_LINE = 40;

function RecordField({ entity, ...field }: FormFieldProps & { entity: EntityName }): ReactElement {
  const records = useRecords();
  const items = records.table(entity).sortedBy(newestFirst) as readonly AnyRecord[];
  return (
    <PickerField
      {...field}
      clearable
      items={items}
      describe={({ id, siteAddress, address }) => ({
        title: subjectOf(records, entity, id),
        subtitle: (siteAddress ?? address) as string | undefined,
      })}
    />
  );
}

function FixField({ change, ...field }: FormFieldProps & { change: PendingChange }): ReactElement {
  const { valueText } = useValueWords();
  const { schema, references } = entities[change.entity];
  const typed = change.payload[field.name] as string | number;
  const target = references?.[field.name]?.to;
  const { oneOf } = (schema.fields[field.name] as Schema).describe();

  if (target) return <RecordField {...field} entity={target} />;
  if (oneOf.length)
    return (
      <ChoiceField
        {...field}
        options={oneOf.map((value) => ({ value, label: valueText(change, field.name, value) }))}
      />
    );
  if (typeof typed === 'number') return <NumberField {...field} signed />;
  if (isDay(typed)) return <DayField {...field} />;
  const isLong = typed.length > LONGEST_LINE || typed.includes('\n');
  return isInstant(typed) ? <MomentField {...field} /> : <TextField {...field} kind={isLong ? 'notes' : 'text'} />;
}

/** Lets the user mend a refused change's plain values, or hang it on another record. Lists and layouts go again as they are. */
export function FixSheet({
  group: { cause, dependents },
  reason,
  onClose,
}: {
  group: RefusedGroup;
  reason: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const records = useRecords();
  const { details, headline } = useChangeWords();
  const { schema, references } = entities[cause.entity];

  const fields = details(cause).filter(({ field }) => ['string', 'number'].includes(typeof cause.payload[field]));
  function startingValue(field: string): unknown {
    const target = references?.[field]?.to;
    return target ? (records.get(target, cause.payload[field] as string)?.id ?? null) : cause.payload[field];
  }
  const form = useForm({
    schema: schema.pick(fields.map(({ field }) => field)),
    initialValues: Object.fromEntries(fields.map(({ field }) => [field, startingValue(field)])),
    async onSubmit(values: Fields) {
      // A file that belongs to nothing would become the company's logo.
      const emptied = isUpload(cause) && Object.keys(values).find((field) => values[field] === null);
      if (emptied) throw invalid(emptied, 'required');
      await editor.resend([{ ...cause, payload: { ...cause.payload, ...values } }, ...dependents]);
      showToast(t('sync.resent'));
    },
  });

  return (
    <FormSheet form={form} title={headline(cause)} submitLabel={t('sync.resend')} onClose={onClose}>
      <Notice tone="warning" message={reason} />
      {fields.map(({ field, label }) => (
        <FixField key={field} change={cause} name={field} label={label} />
      ))}
    </FormSheet>
  );
}
