import type { Fields } from '@sunrafter/shared/sync/wire';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/useStore';
import type { PendingChange } from '../../sync/pendingChange';
import { useValueWords, withoutBlanks, type Target, type WordedField } from './useValueWords';

const NAMED_FIELDS = 3;

interface ChangeWords {
  /** `Anke Röder: phone changed` */
  headline(change: PendingChange): string;
  /** What was typed. */
  details(change: PendingChange): WordedField[];
  /** `phone, email`, or the kind of record when that would be a long list. */
  topic(target: Target, payload: Fields): string;
  /** A label as it stands inside a sentence. */
  inSentence(label: string): string;
}

export function useChangeWords(): ChangeWords {
  const { t } = useTranslation();
  const { language } = useSettings();
  const { valueText, wordFields } = useValueWords();

  // German nouns keep their capital, and so do abbreviations.
  const inSentence = (label: string): string =>
    language === 'de' ? label : label.replace(/^[A-Z](?![A-Z])/, (letter) => letter.toLowerCase());

  function topic(target: Target, payload: Fields): string {
    const labels = wordFields(target, payload).map(({ label }) => label);
    return (labels.length && labels.length <= NAMED_FIELDS ? labels : [t(`terms.entity.${target.entity}`)])
      .map(inSentence)
      .join(', ');
  }

  function actionOf(change: PendingChange): string {
    const { entity, op, payload } = change;
    if (entity === 'quote' && payload.status === 'sent') return t('sync.change.sent');
    if (op === 'create' && entity === 'project' && payload.requestId) return t('sync.change.converted');
    if (op === 'create' && entity === 'contactLog')
      return t('sync.change.logged', { what: inSentence(valueText(change, 'kind', payload.kind ?? 'note')) });
    return t(`sync.change.${op}`, { what: topic(change, op === 'update' ? payload : {}) });
  }

  return {
    topic,
    inSentence,
    headline: (change) =>
      change.subject
        ? t('sync.change.line', { subject: change.subject, action: actionOf(change) })
        : actionOf(change).replace(/^./, (letter) => letter.toUpperCase()),
    details: (change) => wordFields(change, change.op === 'create' ? withoutBlanks(change.payload) : change.payload),
  };
}
