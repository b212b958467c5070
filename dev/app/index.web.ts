import { registerRootComponent } from 'expo';
import { createApp } from '../../mobile/src/createApp';
import { browserServices } from '../../mobile/src/platform/browser/browserServices';

registerRootComponent(
  createApp(browserServices(`http://${location.hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT}`)),
);
