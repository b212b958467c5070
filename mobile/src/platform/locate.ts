import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { RoofServices } from '../services/roof';

/** Under a roof, a fix may never come. */
const PATIENCE_MS = 20_000;

/** In a browser, expo-location would otherwise take a remembered position of any age, such as the last customer's. */
const freshFix = { accuracy: Accuracy.High, maximumAge: 0 };

export const locate: RoofServices['locate'] = async () => {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const patience = new Promise<undefined>((resolve) => setTimeout(resolve, PATIENCE_MS));
    const fix = await Promise.race([getCurrentPositionAsync(freshFix), patience]);
    return fix ? { lat: fix.coords.latitude, lng: fix.coords.longitude } : 'unavailable';
  } catch {
    return 'unavailable';
  }
};
