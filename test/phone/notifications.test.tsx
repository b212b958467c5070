import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { openLink, salesApi, screenPaths, setUpSignedInApp } from './app';
import { permissions } from './mocks/system';

setUpSignedInApp();

/** Opens the inbox, assigns a task called `title` to the Admin, and waits for its notification to be listed. */
async function assignTask(title: string) {
  const admin = (await salesApi.get('/members')).data.items.find(({ role }) => role === 'admin');
  await openLink(screenPaths.Notifications);
  await salesApi.post('/tasks', { title, assigneeId: admin.id, projectId: screenPaths.Project.split('/')[1] });
  await screen.findByText(new RegExp(title));
}

function findScheduledAlerts(text: string) {
  const requests = jest.mocked(Notifications.scheduleNotificationAsync).mock.calls.flat();
  return requests.filter(({ content }) => content.body!.includes(text));
}

test('tapping the local alert for a notification opens its record', async () => {
  const title = `Check the fuses on ${Platform.OS}`;
  await assignTask(title);
  await waitFor(() => expect(findScheduledAlerts(title)).toHaveLength(1));

  const [onResponse] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall!;
  await act(async () => onResponse({ notification: { request: findScheduledAlerts(title)[0] } } as never));
  expect(await screen.findByDisplayValue(title)).toBeOnTheScreen();
});

test('with the permission denied, a notification reaches the inbox without a local alert', async () => {
  const title = `Order the rails on ${Platform.OS}`;
  permissions.notifications.reset({ status: 'denied', canAskAgain: false });
  await assignTask(title);
  expect(screen.getByText(/Alerts are turned off/)).toBeOnTheScreen();
  expect(findScheduledAlerts(title)).toEqual([]);
});
