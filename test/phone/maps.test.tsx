import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createI18n } from '../../mobile/src/i18n/createI18n';
import { roofServices } from '../../mobile/src/platform/phone/roof';
import { faceOf, SITE } from '../support/roofs';

const { Imagery, PinMap } = roofServices('test-maps-key').maps!;
const getMap = () => screen.getByTestId('map', { includeHiddenElements: true });

test('maps are unavailable without a Maps key', () => expect(roofServices().maps).toBeUndefined());

describe('PinMap', () => {
  const onPin = jest.fn();
  const pressMap = () =>
    fireEvent.press(getMap(), { nativeEvent: { coordinate: { latitude: 48.001, longitude: 7.851 } } });

  beforeEach(() => {
    render(<PinMap pin={SITE} label="Map" onPin={onPin} />);
    fireEvent(getMap(), 'mapReady');
  });

  test('animates the camera to `pin`', () => {
    expect(getMap().props.handle.animateCamera).toHaveBeenCalledWith({
      center: { latitude: 48, longitude: 7.85 },
      zoom: 19,
    });
  });

  test('passes a pressed coordinate to `onPin`', () => {
    pressMap();
    expect(onPin).toHaveBeenCalledWith({ lat: 48.001, lng: 7.851 });
  });

  test('does not move the camera when `pin` is the pressed coordinate', () => {
    pressMap();
    screen.rerender(<PinMap pin={{ lat: 48.001, lng: 7.851 }} label="Map" onPin={onPin} />);
    expect(getMap().props.handle.animateCamera).toHaveBeenCalledTimes(1);
  });
});

describe('Imagery', () => {
  beforeEach(() => {
    render(
      <I18nextProvider i18n={createI18n()}>
        <Imagery centre={SITE} pixelsPerM={40} width={400} height={400} />
      </I18nextProvider>,
    );
    fireEvent(getMap(), 'mapReady');
  });

  test('sets the zoom level that matches `pixelsPerM`', async () => {
    // At zoom 22 and latitude 48°, one point covers 2.5 cm.
    await waitFor(() => expect(getMap().props.handle.setCamera.mock.lastCall[0].zoom).toBeCloseTo(22, 1), {
      timeout: 20_000,
    });
  });

  test('transforms the map to compensate for a region other than the requested one', () => {
    // The region is 40 m wide instead of 10 m, and is centred 2 m east and 1 m north of `centre`.
    const [[longitude, latitude], [eastLongitude]] = faceOf([
      [2, 1],
      [22, 1],
    ]).polygon;
    fireEvent(getMap(), 'regionChangeComplete', {
      latitude,
      longitude,
      longitudeDelta: 2 * (eastLongitude - longitude),
    });
    const getTransform = ({ props }) => StyleSheet.flatten(props.style)?.transform;
    expect(getTransform(screen.UNSAFE_root.find(getTransform))).toEqual([
      { translateX: expect.closeTo(80) },
      { translateY: expect.closeTo(-40) },
      { scale: expect.closeTo(4) },
    ]);
  });
});
