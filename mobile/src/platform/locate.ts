import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { RoofServices } from '../services/roof';

/** `getCurrentPositionAsync` has no timeout option, and may never resolve indoors. */
const TIMEOUT_MS = 20_000;

/** In a browser, expo-location would otherwise take a remembered position of any age, such as the last customer's. */
const freshFix = { accuracy: Accuracy.High, maximumAge: 0 };

export const locate: RoofServices['locate'] = async () => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const timeout = new Promise<undefined>((resolve) => {
      timer = setTimeout(() => resolve(undefined), TIMEOUT_MS);
    });
    const fix = await Promise.race([getCurrentPositionAsync(freshFix), timeout]);
    return fix ? { lat: fix.coords.latitude, lng: fix.coords.longitude } : 'unavailable';
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
};
