/** Stand-ins for the native halves of libraries, where jest-expo brings none. The app's own adapters run as they ship. */
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-crypto', () => require('node:crypto'));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = () => ({ x: 0, y: 0, width: 390, height: 600 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: viewport,
    measureFirstChildLayout: viewport,
    measureItemLayout: () => ({ ...viewport(), height: 120 }),
  };
});

function mockNativeView(testID: string, methods: string[]) {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const handle = Object.fromEntries(methods.map((method) => [method, jest.fn()]));
  return function NativeView({ ref, ...props }) {
    useImperativeHandle(ref, () => handle);
    return <View {...props} testID={testID} handle={handle} />;
  };
}

jest.mock('react-native-webview', () => ({ WebView: mockNativeView('web-view', ['postMessage']) }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: mockNativeView('map', ['animateCamera', 'setCamera']),
  Marker: mockNativeView('marker', []),
  PROVIDER_GOOGLE: 'google',
}));

// A release build, with nothing tapped before it started.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: mockGranted,
}));

async function mockGranted() {
  return { granted: true, status: 'granted' };
}

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getCameraPermissionsAsync: mockGranted,
  getMediaLibraryPermissionsAsync: mockGranted,
}));

jest.mock('expo-image-manipulator', () => {
  const size = { width: 400, height: 300 };
  const image = { ...size, release() {}, saveAsync: async () => ({ ...size, uri: 'file:///scaled.png', base64: '' }) };
  const context = { resize: () => context, renderAsync: async () => image, release() {} };
  return { ...jest.requireActual('expo-image-manipulator'), ImageManipulator: { manipulate: () => context } };
});
