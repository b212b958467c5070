import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, screen } from '@testing-library/react-native';
import { screens } from '../../mobile/src/navigation/screens';
import { openLink, press, signal, signIn, startApp, tour, type } from './app';

configure({ asyncUtilTimeout: 30_000 });

let complaints: unknown[];

beforeEach(async () => {
  complaints = [];
  // Sync updates the store in its own time, as it does on a phone.
  const note = (...words: unknown[]) =>
    void (String(words[0]).includes('act(') || complaints.push(words.join(' ').slice(0, 600)));
  for (const level of ['error', 'warn'] as const) jest.spyOn(console, level).mockImplementation(note);
  signal.isLost = false;
  await AsyncStorage.clear();
  startApp();
  await signIn();
});

afterEach(() => expect(complaints).toEqual([]));

test('every screen opens from its link', async () => {
  expect(Object.keys(tour)).toEqual(expect.arrayContaining(Object.keys(screens)));
  const titles = new Set();
  for (const path of Object.values<string>(tour)) {
    await openLink(path);
    titles.add(screen.getAllByRole('heading')[0].props.children);
    expect([path, screen.queryByText(/no longer here|ran into a problem/)]).toEqual([path, null]);
    if (screen.queryByRole('button', { name: 'Back' })) await press('Back');
  }
  expect(titles.size).toBeGreaterThan(30);
});

test('work saved with no signal is there after a restart, and syncs', async () => {
  signal.isLost = true;
  await openLink('edit-customer');
  await type('Name', 'Hofgut Neu');
  await press('Save');
  await screen.findByText('Offline, 1 change pending');

  screen.unmount();
  startApp();
  await press('Offline, 1 change pending');
  await screen.findByText('Hofgut Neu: customer added');
  signal.isLost = false;
  await press('Sync now');
  expect(await screen.findByText('Everything is in sync')).toBeOnTheScreen();
});
