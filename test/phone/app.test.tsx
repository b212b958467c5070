import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { screens } from '../../mobile/src/navigation/screens';
import { openLink, pressControl, salesApi, screenPaths, setUpSignedInApp, startApp, typeText } from './app';
import { network } from './mocks/networking';

setUpSignedInApp();

/** Returns the strings rendered outside a `Text`. They are an error on phones, although browsers display them. */
function findUnwrappedText(node): string[] {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findUnwrappedText);
}

test('every screen opens from its link', async () => {
  expect(Object.keys(screenPaths)).toEqual(expect.arrayContaining(Object.keys(screens)));
  const titles = new Set();
  for (const path of Object.values<string>(screenPaths)) {
    await openLink(path);
    titles.add(screen.getAllByRole('heading')[0].props.children);
    const errorText = screen.queryByText(/no longer here|ran into a problem/);
    const unwrappedText = [screen.toJSON()].flat().flatMap(findUnwrappedText);
    expect({ path, errorText, unwrappedText }).toEqual({ path, errorText: null, unwrappedText: [] });
    const backButton = screen.queryByLabelText('Back');
    if (backButton) await act(async () => fireEvent.press(backButton));
  }
  expect(titles.size).toBeGreaterThan(30);
});

test('a change saved offline survives a restart and syncs when the network returns', async () => {
  const name = `Hofgut ${Platform.OS}`;
  network.isOffline = true;
  await openLink('edit-customer');
  await typeText('Name', name);
  await pressControl('Save');
  await screen.findByText('Offline, 1 change pending');

  screen.unmount();
  startApp();
  await pressControl('Offline, 1 change pending');
  await screen.findByText(`${name}: customer added`);
  network.isOffline = false;
  const [onNetworkChange] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  onNetworkChange(await NetInfo.fetch());
  await screen.findByText('Everything is in sync');
  expect((await salesApi.get('/customers')).data.items).toContainEqual(expect.objectContaining({ name }));
});

describe('system back navigation from a form with unsaved input', () => {
  /** Presses Android's back button, or completes the iOS back swipe. */
  function navigateBack() {
    if (Platform.OS === 'android') return DeviceEventEmitter.emit('hardwareBackPress');
    const [nativeScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
    nativeScreen.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } });
  }

  beforeEach(async () => {
    await openLink('edit-customer');
    await typeText('Name', 'Unsaved');
    await act(async () => navigateBack());
  });

  test('keeps the input after "Keep editing"', async () => {
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Unsaved');
  });

  test('closes the form after "Discard"', async () => {
    await pressControl('Discard');
    expect(screen.queryByLabelText('Name')).toBeNull();
  });
});
