import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createApp } from '../../mobile/src/createApp';
import { phoneServices } from '../../mobile/src/platform/phone/phoneServices';

// The server runs on the computer that served this bundle.
const [host] = Constants.expoConfig!.hostUri!.split(':');

registerRootComponent(createApp(phoneServices(`http://${host}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT}`)));
