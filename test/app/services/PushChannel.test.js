import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { callsTo, moveApp, restart, server, signIn, tap, wait } from '../support/phone';
import { alert, dashboard, list, user } from '../support/replies';

const shown = () => Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content);
const titles = () => shown().map(({ title }) => title);
const responseTo = (content) => ({ notification: { request: { content } } });

async function raise(...alerts) {
  server.raised.push(...alerts);
  await wait(2);
}

async function tapNotification() {
  act(() => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](responseTo(shown().at(-1))));
  await wait();
}

test('registers one id for the install', async () => {
  await signIn();
  await restart();
  const [first, second] = callsTo('POST /me/device-tokens').map(({ body }) => body);
  expect(first).toEqual({ token: expect.stringMatching(/^.{20,}$/), platform: Platform.OS });
  expect(second).toEqual(first);
});

test('a first sign-in replays no history, and a new critical alert notifies and leads to its dispenser', async () => {
  server.raised.push(alert('old'));
  await signIn();
  await raise(alert('new'));
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [
      {
        content: { title: 'Critical: Fault new', body: 'Pump 1 · Harbour Road' },
        trigger: Platform.select({ ios: null, android: { channelId: 'alerts' } }),
      },
    ],
  ]);
  await tapNotification();
  expect(screen.getByTestId('condition')).toBeOnTheScreen();
});

test('a notification that started the app opens its dispenser', async () => {
  await signIn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(responseTo({ data: { dispenserId: 'pump-1' } }));
  await restart();
  await wait();
  expect(screen.getByTestId('condition')).toBeOnTheScreen();
});

test('50 alerts at once, even over several replies, make one notification that opens Alerts', async () => {
  await signIn();
  for (let number = 0; number < 50; number += 1) {
    server.raised.push(alert(`a${number}`));
    if (number % 10 === 0) await wait(0.25);
  }
  await wait(3);
  expect(shown()).toMatchObject([{ title: '50 new alerts', body: '50 critical · Harbour Road' }]);
  await tapNotification();
  expect(screen.getByLabelText('Critical only')).toBeOnTheScreen();
});

test('a reconnect, a spell in the background and a restart neither lose nor repeat an alert', async () => {
  await signIn();
  server.down = true;
  await raise(alert('A'));
  server.down = false;
  await wait(8);

  await moveApp('background');
  await raise(alert('B'));
  expect(titles()).toEqual(['Critical: Fault A']);
  await moveApp('active');
  await wait(2);

  // The restart comes while this one's burst is still being gathered.
  server.raised.push(alert('C'));
  await wait();
  await restart();
  await wait(3);
  expect(titles()).toEqual(['Critical: Fault A', 'Critical: Fault B', 'Critical: Fault C']);
});

test('the severity toggles decide what notifies', async () => {
  let saved = user;
  server.replies['GET /me'] = () => saved;
  server.replies['PATCH /me'] = ({ body }) => (saved = { ...saved, ...body });
  await signIn();
  await raise(alert('A', 'warning'));
  await tap('Settings');
  fireEvent(screen.getByLabelText('Warning alerts'), 'valueChange', true);
  fireEvent(screen.getByLabelText('Critical alerts'), 'valueChange', false);
  await wait();
  await raise(alert('B', 'warning'), alert('C'), alert('D', 'info'));
  expect(titles()).toEqual(['Warning: Fault B']);
});

test('an alert that cleared before the phone heard of it is still told', async () => {
  await signIn();
  await raise({ ...alert('A'), state: 'resolved' });
  expect(titles()).toEqual(['Critical, now cleared: Fault A']);
});

test('permission is asked for although the channel is refused, as in Expo Go', async () => {
  Notifications.setNotificationChannelAsync.mockRejectedValueOnce(new Error('Not available in Expo Go'));
  await signIn();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalled();
});

test('the 55th uncleared notification still reaches the tray', async () => {
  await signIn();
  for (let number = 0; number < 54; number += 1) {
    await Notifications.scheduleNotificationAsync({ identifier: `old-${number}` });
  }
  await raise(alert('A'));
  expect([...Notifications.tray.values()].at(-1).request.content.title).toBe('Critical: Fault A');
});

test('without permission every tab has the badge, and Settings says what is missing', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });
  for (const path of ['/transactions', '/reports', '/map']) server.replies[`GET ${path}`] = () => list([]);
  await signIn();
  await raise(alert('A'));
  for (const tab of ['Dispensers', 'Transactions', 'Map', 'Reports']) {
    await tap(tab);
    expect(screen.getByLabelText('Alerts, 1 open')).toBeOnTheScreen();
  }
  await tap('Dashboard', 'Settings');
  expect(screen.getByText(/^Notification permission is missing/)).toBeOnTheScreen();
});

test('without permission the badge still shows, before the next refresh', async () => {
  await signIn();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });
  server.replies['GET /dashboard'] = () => dashboard({ openAlertsAnywhere: 1 });
  await raise(alert('A'));
  expect(shown()).toEqual([]);
  expect(screen.getByLabelText('Alerts, 1 open')).toHaveTextContent(/1/);
});
