import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';
import { FormScrollView } from '../../mobile/src/components/FormScrollView';

const SCROLL_TOP = 50;
const INPUT_BOTTOM_MARGIN = 32;
const KEYBOARD_TOP = 400;

const createElement = (top: number, bottom: number) => ({ getBoundingClientRect: () => ({ top, bottom }) });
const fireFormEvent = (eventName: string, event?: object) => fireEvent(screen.getByTestId('form'), eventName, event);
const emitKeyboardEvent = (eventName: string) => act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: {} }));
const getScrollCalls = () => jest.mocked(ScrollView.prototype.scrollTo).mock.calls.flat();
const getExpectedOffset = (inputBottom: number) => ({
  y: SCROLL_TOP + inputBottom + INPUT_BOTTOM_MARGIN - KEYBOARD_TOP,
});

function setViewportBottom(bottom: number) {
  const nativeView = { ...createElement(100, bottom), scrollTop: SCROLL_TOP };
  jest.mocked(ScrollView.prototype.getNativeScrollRef).mockReturnValue(nativeView as never);
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<FormScrollView testID="form" />);
  emitKeyboardEvent('keyboardDidHide');
  setViewportBottom(KEYBOARD_TOP);
});

test('scrolls a covered input into view when the keyboard opens', () => {
  fireFormEvent('focus', { target: createElement(600, 644) });
  emitKeyboardEvent('keyboardDidShow');
  expect(getScrollCalls()).toEqual([getExpectedOffset(644)]);
});

test('scrolls a covered input into view when the viewport shrinks after `keyboardDidShow`', () => {
  setViewportBottom(700);
  fireFormEvent('focus', { target: createElement(600, 644) });
  emitKeyboardEvent('keyboardDidShow');
  setViewportBottom(KEYBOARD_TOP);
  fireFormEvent('layout');
  expect(getScrollCalls()).toEqual([getExpectedOffset(644)]);
});

describe('a multiline input that grows', () => {
  function resizeFocusedInput(top: number, bottom: number) {
    const input = createElement(240, 360);
    emitKeyboardEvent('keyboardDidShow');
    fireFormEvent('focus', { target: input });
    Object.assign(input, createElement(top, bottom));
    fireFormEvent('contentSizeChange');
  }

  test('is kept above the keyboard', () => {
    resizeFocusedInput(240, 382);
    expect(getScrollCalls()).toEqual([getExpectedOffset(382)]);
  });

  test('is ignored once it has been scrolled offscreen', () => {
    resizeFocusedInput(900, 1042);
    expect(getScrollCalls()).toEqual([]);
  });
});
