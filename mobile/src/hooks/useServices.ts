import { createContext, useContext } from 'react';
import type { Services } from '../services/Services';
import type { Account } from '../sync/Account';
import type { Editor } from '../sync/Editor';
import type { SyncEngine } from '../sync/SyncEngine';

export const ServicesContext = createContext<Services | null>(null);
export const AccountContext = createContext<Account | null>(null);
export const EngineContext = createContext<SyncEngine | null>(null);

export const useServices = (): Services => useContext(ServicesContext)!;

export const useAccount = (): Account => useContext(AccountContext)!;

/** Only for screens behind the sign-in. */
export const useEngine = (): SyncEngine => useContext(EngineContext)!;

export const useEditor = (): Editor => useEngine().editor;
