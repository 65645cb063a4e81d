import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Directory } from 'expo-file-system';
import { tray } from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { Appearance } from 'react-native';
import { MAX_CACHE_CHARACTERS } from '../../../app/store/storedReplies';
import { callsTo, refuse, restart, server, signIn, tap, wait } from '../support/phone';
import { dashboard, dispenser, list, user } from '../support/replies';

const stored = async () => (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();

test('the token is kept only in the keychain, and sent as a bearer header after a restart', async () => {
  await signIn();
  await restart();
  expect(await SecureStore.getItemAsync('session-token')).toBe('secret-token');
  expect(await stored()).not.toContain('secret-token');
  expect(callsTo('GET /dashboard').map(({ headers }) => headers.Authorization)).toEqual(
    Array(2).fill('Bearer secret-token'),
  );
});

test('the cache stays within its bound, and still opens the Dashboard offline', async () => {
  server.replies['GET /dispensers'] = () => list([{ ...dispenser, firmware: 'x'.repeat(450_000) }]);
  await signIn();
  await tap('Dispensers', 'Fueling', 'Offline', 'Locked');
  const { length } = await stored();
  expect(length).toBeGreaterThan(MAX_CACHE_CHARACTERS / 2);
  expect(length).toBeLessThanOrEqual(MAX_CACHE_CHARACTERS);

  server.down = true;
  await restart();
  expect(screen.getByText('74.00 EUR')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline — data from/)).toBeOnTheScreen();
});

test('a 401 clears the token, the cache, downloaded reports and notifications', async () => {
  await signIn();
  tray.set('an-alert', {});
  server.replies['GET /dashboard'] = refuse(401, 'Sign in again.');
  await wait(6);
  expect(screen.getByLabelText('Sign in')).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync('session-token')).toBeNull();
  expect(await stored()).not.toMatch(/Harbour Road|admin@/);
  expect(Directory.prototype.delete).toHaveBeenCalled();
  expect(tray.size).toBe(0);
});

test('a reply that comes after signing out is not kept', async () => {
  server.replies['GET /dashboard'] = () => new Promise((resolve) => setTimeout(() => resolve(dashboard()), 4000));
  await signIn();
  await tap('Settings', 'Sign out');
  await wait(5);
  expect(await stored()).not.toContain('Harbour Road');
});

test("the appearance reaches the system's own parts, and outlasts a restart", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  server.replies['PATCH /me'] = ({ body }) => ({ ...user, ...body });
  await signIn();
  await tap('Settings', 'Dark');
  await restart();
  expect(setColorScheme.mock.calls.flat()).toEqual(['unspecified', 'dark', 'dark']);
  expect(screen.getByText('74.00 EUR')).toHaveStyle({ color: '#F3F4F6' });
});
