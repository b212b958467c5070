import type { Services } from '../services/Services';
import { ignore, Shelf } from '../sync/Shelf';
import type { AppStore } from './createStore';
import { settingsChanged, settingsSchema, type Settings } from './settingsSlice';

/** Loads the device's settings, and from then on stores and reports each change. */
export async function keepSettings(
  services: Services,
  store: AppStore,
  onChange: (settings: Settings) => void,
): Promise<void> {
  const shelf = new Shelf(services);
  store.dispatch(settingsChanged((await shelf.readValue('settings', settingsSchema)) ?? services.deviceSettings));
  let known = store.getState().settings;
  onChange(known);
  store.subscribe(() => {
    if (store.getState().settings === known) return;
    known = store.getState().settings;
    onChange(known);
    shelf.writeValue('settings', known).catch(ignore);
  });
}
