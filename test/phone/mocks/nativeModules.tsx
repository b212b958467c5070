/** Mocks the native modules that jest-expo does not. The adapters in `mobile/src/platform/phone` run unmocked. */
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => require('./networking'));
const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
Object.assign(globalThis, {
  XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest').default,
  FormData: installFormDataPatch(require('react-native/Libraries/Network/FormData').default),
});

const createDialogMock = () => ({ open: jest.fn(), dismiss: jest.fn() });
Object.assign(require('react-native').NativeModules, {
  RNCDatePicker: createDialogMock(),
  RNCTimePicker: createDialogMock(),
  RNCMaterialDatePicker: createDialogMock(),
  RNCMaterialTimePicker: createDialogMock(),
});

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-crypto', () => require('node:crypto'));

jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 600 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ ...measureViewport(), height: 120 }),
  };
});

function mockNativeView(testID: string, methods: string[]) {
  const { useImperativeHandle, useState } = require('react');
  const { View } = require('react-native');
  return function NativeView({ ref, ...props }) {
    const [handle] = useState(() => Object.fromEntries(methods.map((method) => [method, jest.fn()])));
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

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: require('./system').writeCacheFile('print.pdf', '%PDF printed') })),
}));

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: require('./system').permissions.location.request,
  getCurrentPositionAsync: async () => ({ coords: { latitude: 48.1, longitude: 7.9 } }),
}));

jest.mock('expo-notifications', () => {
  const { get, request } = require('./system').permissions.notifications;
  return {
    AndroidImportance: { HIGH: 6 },
    getPermissionsAsync: get,
    requestPermissionsAsync: request,
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse: jest.fn(),
  };
});

jest.mock('expo-image-picker', () => {
  const { camera, photos } = require('./system').permissions;
  return {
    ...jest.requireActual('expo-image-picker'),
    getCameraPermissionsAsync: camera.get,
    requestCameraPermissionsAsync: camera.request,
    getMediaLibraryPermissionsAsync: photos.get,
    requestMediaLibraryPermissionsAsync: photos.request,
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
  };
});
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

jest.mock('expo-image-manipulator', () => {
  const size = { width: 400, height: 300 };
  const saveAsync = async () => ({
    ...size,
    uri: require('./system').writeCacheFile('scaled.jpg', 'scaled'),
    base64: '',
  });
  const image = { ...size, saveAsync, release() {} };
  const context = { resize: () => context, renderAsync: async () => image, release() {} };
  return { SaveFormat: { JPEG: 'jpeg', PNG: 'png' }, ImageManipulator: { manipulate: () => context } };
});
