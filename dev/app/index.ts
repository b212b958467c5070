import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createApp } from '../../mobile/src/createApp';
import { phoneServices } from '../../mobile/src/platform/phone/phoneServices';
import { standIns } from './standIns';

// The server runs on the computer that served this bundle.
const [host] = Constants.expoConfig!.hostUri!.split(':');
const serverUrl = `http://${host}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT}`;

registerRootComponent(createApp({ ...phoneServices(serverUrl), ...standIns }));
