import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { logins, SAMPLE_PASSWORD } from '../../dev/sample/logins';
import { createApp } from '../../mobile/src/createApp';
import { phoneServices } from '../../mobile/src/platform/phone/phoneServices';

export const { url, tour } = JSON.parse(process.env.SAMPLE!);

/** Jest's phone has no XMLHttpRequest, so calls go through Node's HTTP. */
const http = require('../../node_modules/axios/dist/node/axios.cjs').getAdapter('http');

export const signal = { isLost: false };

/** Starts the app with the phone's adapters, on whatever AsyncStorage holds. */
export function startApp() {
  const adapter = (request) => (signal.isLost ? Promise.reject(new Error('No signal')) : http(request));
  const App = createApp({ ...phoneServices(url, 'a maps key'), server: { url, adapter } });
  return render(<App />);
}

export const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function signIn() {
  await type('Email', logins.admin.email);
  await type('Password', SAMPLE_PASSWORD);
  await press('Sign in');
  await screen.findByText('Open requests');
}

export function openLink(path: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  return act(async () => listener({ url: `sunrafter://${path}` }));
}
