import type { AppState } from '../../store/createStore';
import { selectRefused, selectWaiting } from '../../store/syncSelectors';

/** How many changes exist on this device alone. */
export const selectUnsentCount = (state: AppState): number => selectWaiting(state).length + selectRefused(state).length;
