import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';

/** The app's own font files, which cover the Latin, Greek and Cyrillic alphabets and the currency signs. */
export const fontUrls = {
  normal: Asset.fromModule(Inter_400Regular).uri,
  bold: Asset.fromModule(Inter_700Bold).uri,
};
