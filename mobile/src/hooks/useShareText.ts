import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toasts';
import { useAttempt } from './useAttempt';
import { useServices } from './useServices';

/** Opens the share sheet or, in a browser, copies the text and says so. */
export function useShareText(): (text: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { shareText } = useServices();
  const attempt = useAttempt();
  return (text) =>
    attempt(async () => {
      if ((await shareText(text)) === 'copied') showToast(t('common.copied'));
    });
}
