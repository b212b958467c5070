import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useConfirmDiscard } from '../../hooks/useLeaveGuard';
import { Sheet, type SheetProps } from '../Sheet';
import { FaultyFields } from './Field';
import { Submit } from './Submit';
import type { Form } from './useForm';

/** A short form in a sheet. Closing it with unsaved edits asks first. */
export function FormSheet<V>({
  form,
  submitLabel,
  footer,
  onClose,
  ...sheet
}: SheetProps & { form: Form<V>; submitLabel?: string }): ReactElement {
  const confirmDiscard = useConfirmDiscard();
  async function close(): Promise<void> {
    if (!form.dirty || (await confirmDiscard())) onClose();
  }
  return (
    <FormikProvider value={form}>
      <FaultyFields value={null}>
        <Sheet {...sheet} onClose={close} footer={footer ?? <Submit label={submitLabel} />} />
      </FaultyFields>
    </FormikProvider>
  );
}
