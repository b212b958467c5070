import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';

/** Says why the form was not saved, where no one field is at fault. */
export function FormFailure(): ReactElement | null {
  const failure = useFormikContext().status as string | undefined;
  return failure ? <Notice tone="error" message={failure} /> : null;
}

/** The form's main button, under the reason why it last failed. */
export function Submit({ label, ...button }: Partial<Pick<ButtonProps, 'label' | 'variant' | 'icon'>>): ReactElement {
  const { t } = useTranslation();
  const { submitForm, isSubmitting } = useFormikContext();
  return (
    <>
      <FormFailure />
      <Button {...button} label={label ?? t('common.save')} busy={isSubmitting} onPress={() => void submitForm()} />
    </>
  );
}
