import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { phoneServices } from './src/platform/phone/phoneServices';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) throw new Error('Set EXPO_PUBLIC_SERVER_URL to your server’s address, and build the app again.');
const mapsKey = process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY;

registerRootComponent(createApp(phoneServices(serverUrl.replace(/\/+$/, ''), mapsKey)));
