import { useShareText } from '../../hooks/useShareText';
import type { PendingChange } from '../../sync/pendingChange';
import { useChangeWords } from './useChangeWords';

/** Hands work that can't be sent to another app as plain text. */
export function useShareChanges(): (changes: readonly PendingChange[]) => Promise<boolean> {
  const shareText = useShareText();
  const { headline, details } = useChangeWords();
  const textOf = (change: PendingChange): string =>
    [headline(change), ...details(change).map(({ label, text }) => `${label}: ${text}`)].join('\n');
  return (changes) => shareText(changes.map(textOf).join('\n\n'));
}
