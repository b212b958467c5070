import { hoursWaiting, isStale, type Request } from '@sunrafter/shared/entities/request';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { useNow } from '../../hooks/useNow';

/** How long a new request has gone unanswered, from its first full hour. It turns red once the request is stale. */
export function WaitingBadge({ request }: { request: Request }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const hours = hoursWaiting(request, now);
  if (!hours) return null;
  const days = Math.floor(hours / 24);
  return (
    <Badge
      icon={Clock}
      tone={isStale(request, now) ? 'error' : 'secondary'}
      label={days < 2 ? t('requests.waitingHours', { hours }) : t('requests.waitingDays', { days })}
    />
  );
}
