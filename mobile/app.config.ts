import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';
import { version } from './package.json';

const NAVY = '#0C1F3F';
const BUNDLE_ID = 'com.sunrafter.app';
const mapsKey = process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY;

const collectedData = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'PhysicalAddress',
  'PreciseLocation',
  'PhotosorVideos',
  'OtherUserContent',
  'UserID',
];

const accessedApis = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: 'Sunrafter',
  slug: 'sunrafter',
  scheme: 'sunrafter',
  version,
  orientation: 'portrait',
  icon: './assets/icon.png',
  experiments: { baseUrl: '/app' },
  web: { output: 'single', favicon: './assets/icon.png' },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    supportsTablet: true,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: collectedData.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(accessedApis).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: BUNDLE_ID,
    // A restored backup would put one sign-in and one queue on two phones.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NAVY },
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: NAVY }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Sunrafter uses the camera to add site photos to a job.',
        photosPermission: 'Sunrafter adds the photos that you pick to a job.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Sunrafter uses your position to put the pin on the roof you are designing.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: '#FD7332' }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey }],
  ],
};

// Android's AsyncStorage holds 6 MB unless told otherwise, and 50,000 records take about three times that.
export default withGradleProperties(config, (gradle) => {
  gradle.modResults.push({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' });
  return gradle;
});
