import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const NAVY = '#0C1F3F';
const BUNDLE_ID = 'com.sunrafter.app';
const mapsKey = process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY;

const usageDescriptions = {
  NSCameraUsageDescription: 'Sunrafter uses the camera to add site photos to a job.',
  NSPhotoLibraryUsageDescription: 'Sunrafter adds the photos that you pick to a job.',
  // Required by the share sheet's Save Image action.
  NSPhotoLibraryAddUsageDescription: 'Sunrafter saves a job’s photo to your library when you ask it to.',
  NSLocationWhenInUseUsageDescription: 'Sunrafter uses your position to put the pin on the roof you are designing.',
  // Never requested, but App Store validation requires it because expo-location links CoreMotion.
  NSMotionUsageDescription: 'Sunrafter does not use your motion data.',
};

const germanUsageDescriptions: typeof usageDescriptions = {
  NSCameraUsageDescription: 'Sunrafter nutzt die Kamera, um einem Auftrag Fotos vom Standort hinzuzufügen.',
  NSPhotoLibraryUsageDescription: 'Sunrafter fügt einem Auftrag die Fotos hinzu, die Sie auswählen.',
  NSPhotoLibraryAddUsageDescription: 'Sunrafter sichert auf Ihren Wunsch ein Foto des Auftrags in Ihrer Mediathek.',
  NSLocationWhenInUseUsageDescription: 'Sunrafter nutzt Ihren Standort, um das Dach zu markieren, das Sie planen.',
  NSMotionUsageDescription: 'Sunrafter nutzt Ihre Bewegungsdaten nicht.',
};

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

export default {
  name: 'Sunrafter',
  slug: 'sunrafter',
  scheme: 'sunrafter',
  version,
  orientation: 'portrait',
  icon: './assets/icon.png',
  primaryColor: NAVY,
  locales: { en: { ios: usageDescriptions }, de: { ios: germanUsageDescriptions } },
  experiments: { baseUrl: '/app' },
  web: { output: 'single', favicon: './assets/icon.png' },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    buildNumber: '1',
    supportsTablet: true,
    userInterfaceStyle: 'automatic',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...usageDescriptions,
      UIStatusBarStyle: 'UIStatusBarStyleLightContent',
      RCTAsyncStorageExcludeFromBackup: true,
    },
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
    versionCode: 1,
    // A restored backup would put one sign-in and one queue on two phones.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: { foregroundImage: './assets/mark.png', monochromeImage: './assets/mark.png', backgroundColor: NAVY },
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: NAVY }],
    ['expo-localization', { supportedLocales: ['en', 'de'], supportsRTL: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-location', { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: '#FD7332' }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey }],
    ['./plugins/withAndroidAccent.cjs', '#DE4E23'],
    './plugins/withAndroidStorage.cjs',
    './plugins/withServerUrlValidation.cjs',
  ],
} satisfies ExpoConfig;
