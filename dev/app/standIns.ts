import { AppState } from 'react-native';
import type { Services } from '../../mobile/src/services/Services';
import { polledNotifications } from './polledNotifications';

function onForeground(listener: () => void): () => void {
  const changes = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => changes.remove();
}

/** What development hands to the app in place of the services that ship. */
export const standIns = { notificationsFor: polledNotifications(onForeground) } satisfies Partial<Services>;
