import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { browserServices } from './src/platform/browser/browserServices';

if (isSecureContext) {
  registerRootComponent(createApp(browserServices(location.origin, 'app')));
  // The worker lets the app start with no network. Without one, it still runs.
  window.addEventListener('load', () => void navigator.serviceWorker?.register('/app/worker.js').catch(console.warn));
} else {
  document.body.textContent = 'Sunrafter needs an https:// address to keep your work safe on this device.';
}
