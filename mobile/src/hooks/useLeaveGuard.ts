import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/Confirm';
import { useServices } from './useServices';

/** Asks whether unsaved entries may be thrown away. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      isDestructive: true,
    });
}

/** While there is unsaved work, leaving the screen asks first: by button, gesture, Android's back key or closing the tab. */
export function useLeaveGuard(hasUnsavedWork: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { guardExit } = useServices();
  usePreventRemove(hasUnsavedWork, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
  useEffect(() => (hasUnsavedWork ? guardExit?.() : undefined), [hasUnsavedWork, guardExit]);
}
