import { configureStore, Tuple, type Store } from '@reduxjs/toolkit';
import { accountSlice, type AccountState } from './accountSlice';
import { settingsSlice, type Settings } from './settingsSlice';
import { syncSlice, type SyncState } from './syncSlice';

export interface AppState {
  account: AccountState;
  settings: Settings;
  sync: SyncState;
}

export type AppStore = Store<AppState>;

/** The default middleware and the dev tools would walk every record on every action. */
export const createStore = (): AppStore =>
  configureStore({
    reducer: { account: accountSlice.reducer, settings: settingsSlice.reducer, sync: syncSlice.reducer },
    middleware: () => new Tuple(),
    devTools: false,
  });
