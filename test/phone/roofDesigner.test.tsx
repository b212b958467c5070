import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { RoofCanvas } from '../../mobile/src/screens/roof/canvas/RoofCanvas';
import { openLink, pressControl, salesApi, screenPaths, setUpSignedInApp } from './app';
import { permissions } from './mocks/system';

setUpSignedInApp();

describe('the site step', () => {
  beforeEach(async () => {
    await openLink('roof-designer');
    await pressControl(/Site/, 'tab');
    fireEvent(await screen.findByTestId('map'), 'mapReady');
  });

  test('sets the marker to the device location', async () => {
    await pressControl('Use my position');
    expect(screen.getByTestId('marker')).toHaveProp('coordinate', { latitude: 48.1, longitude: 7.9 });
  });

  test('accepts a map press when the location permission is denied', async () => {
    permissions.location.reset({ promptResult: 'denied' });
    await pressControl('Use my position');
    await screen.findByText(/Location is turned off/);
    const coordinate = { latitude: 47.5, longitude: 7.5 };
    fireEvent.press(screen.getByTestId('map'), { nativeEvent: { coordinate } });
    expect(screen.getByTestId('marker')).toHaveProp('coordinate', coordinate);
  });
});

test.each(['Faces', 'Panels'])('the %s step shows satellite imagery of the site', async (step) => {
  const { lat, lng } = (await salesApi.get(`/roof-designs/${screenPaths.RoofDesigner.split('/')[1]}`)).data;
  await openLink(screenPaths.RoofDesigner);
  await pressControl(new RegExp(step), 'tab');
  const layout = { x: 0, y: 0, width: 358, height: 400 };
  fireEvent(screen.UNSAFE_getByType(RoofCanvas).children[0] as never, 'layout', { nativeEvent: { layout } });
  const { center } = screen.getByTestId('map', { includeHiddenElements: true }).props.initialCamera;
  expect(center).toEqual({ latitude: expect.closeTo(lat, 3), longitude: expect.closeTo(lng, 3) });
});

describe('the 3D WebView', () => {
  const getWebView = () => screen.getByTestId('web-view');
  const getPostedKeys = () =>
    getWebView().props.handle.postMessage.mock.calls.flatMap(([json]) => Object.keys(JSON.parse(json)));
  const sendReadyMessage = () => fireEvent(getWebView(), 'message', { nativeEvent: { data: 'ready' } });

  beforeEach(() => openLink(screenPaths.RoofDesigner));

  test('receives the scene only after its ready message', () => {
    expect(getPostedKeys()).toEqual([]);
    sendReadyMessage();
    expect(getPostedKeys()).toEqual(['roof', 'sunPath', 'light']);
  });

  test('receives only `light` for a slider step', () => {
    sendReadyMessage();
    getWebView().props.handle.postMessage.mockClear();
    fireEvent(screen.getByLabelText('Time of day'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    expect(getPostedKeys()).toEqual(['light']);
  });

  test('receives the scene again after its process terminates', () => {
    sendReadyMessage();
    fireEvent(getWebView(), Platform.OS === 'ios' ? 'contentProcessDidTerminate' : 'renderProcessGone');
    expect(getPostedKeys()).toEqual([]);
    sendReadyMessage();
    expect(getPostedKeys()).toEqual(['roof', 'sunPath', 'light']);
  });
});
