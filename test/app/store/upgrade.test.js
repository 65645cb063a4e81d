import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { callsTo, launch, restart, server, signIn, tap, wait } from '../support/phone';
import { dashboard, user } from '../support/replies';

const broken = () => dashboard({ partialHours: undefined });
const replyKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('lastReplies'));

afterEach(() => jest.restoreAllMocks());

test('what 0.1.0 stored keeps its sign-in and choices, and loses only its replies', async () => {
  const session = { user, feedCursor: '0', dashboardSite: { id: 'Ring Road', name: 'Ring Road' }, siteSort: 'name' };
  await SecureStore.setItemAsync('session-token', 'old-token');
  await AsyncStorage.multiSet([
    ['session', JSON.stringify(session)],
    ['device', JSON.stringify({ installId: 'the-install-id-of-0.1.0', theme: 'dark' })],
    ['lastReplies', JSON.stringify([{ key: 'dashboard({})', data: broken(), receivedAt: Date.now() }])],
  ]);
  server.replies['GET /me'] = () => ({ ...user, theme: 'dark' });

  await launch();
  await wait();
  expect(screen.getByText('74.00 EUR')).toHaveStyle({ color: '#F3F4F6' });
  expect(callsTo('GET /dashboard')[0]).toMatchObject({
    params: { siteId: 'Ring Road', sort: 'name' },
    headers: { Authorization: 'Bearer old-token' },
  });
  expect(await replyKeys()).not.toContain('lastReplies');

  SecureStore.phone.locked = true;
  expect(await SecureStore.getItemAsync('session-token')).toBe('old-token');
});

test('a stored reply that breaks its screen is dropped, and a fresh one is shown', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await signIn();
  const key = (await replyKeys()).find((name) => name.includes('dashboard'));
  await AsyncStorage.setItem(key, JSON.stringify({ ...JSON.parse(await AsyncStorage.getItem(key)), data: broken() }));
  await restart();
  await wait();
  expect(screen.getByText('74.00 EUR')).toBeOnTheScreen();
});

test('a screen that keeps throwing offers a retry, which works once the reply is whole', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  server.replies['GET /dashboard'] = broken;
  await signIn();
  await wait();
  expect(screen.getByText(/show this screen/)).toBeOnTheScreen();
  server.replies['GET /dashboard'] = () => dashboard();
  await tap('Retry');
  expect(screen.getByText('74.00 EUR')).toBeOnTheScreen();
});

test('a refresh writes only the reply that it brought', async () => {
  await signIn();
  await tap('Dispensers', 'Dashboard');
  AsyncStorage.setItem.mockClear();
  await wait(5);
  const written = AsyncStorage.setItem.mock.calls.map(([key]) => key).filter((key) => key.startsWith('lastReplies'));
  expect(new Set(written)).toEqual(new Set([expect.stringContaining('dashboard')]));
});
