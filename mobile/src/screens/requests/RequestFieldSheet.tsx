import { requestSchema, type Request } from '@sunrafter/shared/entities/request';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MomentField } from '../../components/form/DateField';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useForm, valuesOf } from '../../components/form/useForm';
import { useEditor } from '../../hooks/useServices';

const schema = requestSchema.pick(['nextActionAt', 'notes']);

interface Props {
  /** As it was when the sheet opened. */
  request: Request;
  field: 'nextActionAt' | 'notes';
  onClose(): void;
}

/** Edits one field of a request without leaving its screen. */
export function RequestFieldSheet({ request, field, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const form = useForm({
    schema,
    initialValues: valuesOf(schema, request),
    onSubmit: (values) => editor.save(editor.update('request', request, values)).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('requests.edit')} onClose={onClose}>
      {field === 'notes' ? (
        <TextField name={field} kind="notes" label={t('requests.notes')} />
      ) : (
        <MomentField name={field} clearable label={t('requests.nextAction')} hint={t('requests.nextActionHint')} />
      )}
    </FormSheet>
  );
}
