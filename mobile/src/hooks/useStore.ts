import type { Company } from '@sunrafter/shared/entities/company';
import type { Actor } from '@sunrafter/shared/roles';
import { useSelector, useStore } from 'react-redux';
import type { AppState, AppStore } from '../store/createStore';
import type { Settings } from '../store/settingsSlice';

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppStore = useStore.withTypes<AppStore>();

export const useSettings = (): Settings => useAppSelector(({ settings }) => settings);

/** The signed-in member, for `can` and `seesFinance`. */
export const useActor = (): Actor => useAppSelector(({ sync }) => sync.actor);

/** Absent until the first sync has brought it. */
export const useCompany = (): Company | undefined =>
  useAppSelector(({ sync }) => sync.view.get('company', sync.actor.companyId));

/** Whether an empty list may only mean that the first sync is still under way. */
export const useIsFirstSync = (): boolean =>
  useAppSelector(({ sync }) => !sync.confirmed.settledSeq && !sync.status.isOffline);
