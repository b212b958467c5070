import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppState, Linking } from 'react-native';
import { logins, SAMPLE_PASSWORD } from '../../dev/sample/logins';
import { createApp } from '../../mobile/src/createApp';
import { phoneServices } from '../../mobile/src/platform/phone/phoneServices';
import { network } from './mocks/networking';
import { permissions } from './mocks/system';

const { url, tour, salesToken } = JSON.parse(process.env.SAMPLE!);

/** The deep link path of each screen, by route name. */
export const screenPaths = tour;

export const services = phoneServices(url, 'test-maps-key');

/** An API client authenticated as the sample company's Sales member. */
export const salesApi = axios.create({ baseURL: url, headers: { Authorization: `Bearer ${salesToken}` } });

/** Starts the app with the phone's adapters, on whatever AsyncStorage holds. */
export function startApp() {
  const App = createApp(services);
  render(<App />);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export function openLink(path: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  return act(async () => listener({ url: `sunrafter://${path}` }));
}

export function moveAppToForeground() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener('active')));
}

/** Starts the app before each test with the Admin signed in, and fails the test on any console error or warning. */
export function setUpSignedInApp() {
  let isSignedIn = false;
  let consoleMessages: string[];
  configure({ asyncUtilTimeout: 30_000 });

  function recordConsoleMessage(...args: unknown[]) {
    // The sync engine updates the store in the background, outside `act`.
    if (!String(args[0]).includes('act(')) consoleMessages.push(args.join(' '));
  }

  beforeEach(async () => {
    jest.clearAllMocks();
    consoleMessages = [];
    jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
    jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
    for (const permission of Object.values(permissions)) permission.reset();
    network.isOffline = false;

    startApp();
    if (!isSignedIn) {
      await typeText('Email', logins.admin.email);
      await typeText('Password', SAMPLE_PASSWORD);
      await pressControl('Sign in');
      isSignedIn = true;
    }
    await screen.findByText('Open requests');
  });

  afterEach(() => expect(consoleMessages).toEqual([]));
}
