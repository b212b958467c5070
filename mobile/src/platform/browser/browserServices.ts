import './global.css';
import type { Services } from '../../services/Services';
import { commonServices } from '../common';
import { DateInput } from './DateInput';
import { documentServices } from './documents';
import { mediaServices } from './media';
import { addNetworkListener } from './network';
import { notificationServices } from './notifications';
import { roofServices } from './roof';
import { sharing } from './sharing';
import { fileStore, storage } from './storage';
import { tabs } from './tabs';

function guardExit(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}

export const browserServices = (serverUrl: string, basePath?: string): Services => ({
  ...commonServices(),
  ...sharing,
  ...documentServices,
  ...mediaServices,
  ...notificationServices,
  ...roofServices,
  server: { url: serverUrl },
  links: { appUrl: basePath ? `${location.origin}/${basePath}` : location.origin, prefixes: [], basePath },
  storage,
  fileStore,
  tabs,
  guardExit,
  onNetworkHint: addNetworkListener,
  DateInput,
});
