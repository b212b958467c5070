import { Refusal } from '@sunrafter/shared/problems';
import type { Issue } from '@sunrafter/shared/validation/issues';
import { useTranslation } from 'react-i18next';
import { Unreachable } from '../api/HttpClient';
import { StorageFull } from '../sync/Shelf';
import { useFormat } from './useFormat';

/** Words whatever a save or a call threw. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (error instanceof Refusal) return t(`problems.${error.code}`);
    if (error instanceof Unreachable) return t('common.needsConnection');
    if (error instanceof StorageFull) return t('common.storageFull');
    console.error(error);
    return t('common.unexpected');
  };
}

export function useIssueText(): (issue: Issue) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ code, limit = 0 }) => t(`issues.${code}`, { limit: format.number(limit) });
}
