import { registerRootComponent } from 'expo';
import { createApp } from '../../mobile/src/createApp';
import { browserServices } from '../../mobile/src/platform/browser/browserServices';
import { standIns } from './standIns';

const serverUrl = `http://${location.hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT}`;

registerRootComponent(createApp({ ...browserServices(serverUrl), ...standIns }));
