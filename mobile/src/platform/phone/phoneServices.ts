import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../../services/Services';
import { commonServices } from '../common';
import { DateInput } from './DateInput';
import { documentServices } from './documents';
import { fileStore } from './fileStore';
import { mediaServices } from './media';
import { addNetworkListener } from './network';
import { notificationServices } from './notifications';
import { roofServices } from './roof';
import { sharing } from './sharing';
import { soleTab } from './soleTab';

export const phoneServices = (serverUrl: string, mapsKey?: string): Services => ({
  ...commonServices(),
  ...sharing,
  ...documentServices,
  ...mediaServices,
  ...notificationServices,
  ...roofServices(mapsKey),
  server: { url: serverUrl },
  links: { appUrl: `${serverUrl}/app`, prefixes: ['sunrafter://', `${serverUrl}/app`] },
  storage: AsyncStorage,
  tabs: soleTab(),
  fileStore,
  onNetworkHint: addNetworkListener,
  DateInput,
});
