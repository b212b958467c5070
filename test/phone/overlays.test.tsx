import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, NativeModules, Platform, StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Overlay } from '../../mobile/src/components/Sheet';
import { showToast } from '../../mobile/src/components/Toasts';
import { space } from '../../mobile/src/theme/tokens';
import { openLink, pressControl, screenPaths, setUpSignedInApp } from './app';

setUpSignedInApp();

describe('a sheet over the tab bar', () => {
  const getOverlay = () => screen.UNSAFE_getByType(Overlay);
  const dismissEvent = Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose';
  const dismissSheet = () => fireEvent(within(getOverlay()).getByLabelText('Close'), dismissEvent);

  beforeEach(async () => {
    await openLink(screenPaths.Requests);
    await pressControl('Filters');
  });

  test('pads for the bottom safe-area inset', () => {
    const styledNodes = getOverlay().findAll(({ props }) => props.style);
    const paddings = styledNodes.map(({ props }) => StyleSheet.flatten(props.style)?.paddingBottom);
    expect(paddings).toContain(initialWindowMetrics!.insets.bottom + space.sm);
  });

  test('closes on the back button or the VoiceOver escape gesture', () => {
    dismissSheet();
    expect(screen.UNSAFE_queryByType(Overlay)).toBeNull();
  });

  test('renders and announces a toast', () => {
    act(() => showToast('Not saved', 'error'));
    expect(within(getOverlay()).getByText('Not saved')).toBe(screen.getByText('Not saved'));
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not saved');
  });

  test('leaves its toast visible when it closes', () => {
    act(() => showToast('Not saved', 'error'));
    dismissSheet();
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });
});

describe('the native date and time pickers', () => {
  const pickers = {
    date: { label: /^When: /, androidModule: NativeModules.RNCDatePicker, action: 'dateSetAction' },
    time: { label: /^When, time: /, androidModule: NativeModules.RNCTimePicker, action: 'timeSetAction' },
  };

  /** Selects `value` in the picker for `mode`, and returns the picker's initial value. */
  async function selectValue(mode: 'date' | 'time', value: Date) {
    const { label, androidModule, action } = pickers[mode];
    const timestamp = value.getTime();
    androidModule.open.mockResolvedValue({ action, timestamp });
    await pressControl(label);
    if (Platform.OS === 'android') return new Date(androidModule.open.mock.lastCall[0].value);

    const { props } = screen.UNSAFE_root.find((node) => String(node.type) === 'RNDateTimePicker');
    act(() => props.onChange({ nativeEvent: { timestamp } }));
    await pressControl('Choose');
    return new Date(props.date);
  }

  beforeEach(() => openLink(screenPaths.LogForm));

  test('set the date in the local time zone', async () => {
    await selectValue('date', new Date(2024, 1, 29, 23, 59));
    expect(screen.getByText('29 Feb 2024')).toBeOnTheScreen();
  });

  test('set the time in the local time zone', async () => {
    await selectValue('time', new Date(2030, 0, 1, 0, 5));
    expect(screen.getByText('00:05')).toBeOnTheScreen();
  });

  test('open on the current value', async () => {
    await selectValue('date', new Date(2024, 1, 29));
    expect(await selectValue('date', new Date(2024, 2, 1))).toEqual(new Date(2024, 1, 29));
  });
});
