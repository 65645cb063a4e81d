// The app from its entry file, as a phone starts it: with a screen, or for the background task alone.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as BackgroundTask from 'expo-background-task';
import Constants from 'expo-constants';
import { File } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import * as TaskManager from 'expo-task-manager';
import { createElement } from 'react';
import { AppState } from 'react-native';
import { backgroundTask } from '../../app/services/backgroundTask';
import { createStore } from '../../app/store';
import { checkForAlerts } from '../../app/store/alertFeed';
import { callsTo, enterCredentials, moveApp, refuse, restart, server, signIn, tap, wait } from './support/phone';
import { alert, dashboard, dispenser, list, NOW, report } from './support/replies';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

const ORIGIN = 'https://pumps.example.com';
const titles = () => Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.title);
const { hostUri } = Constants.expoConfig;

afterEach(() => (Constants.expoConfig.hostUri = hostUri));

/** Runs the task in a new process with no screen, on a locked phone. */
async function checkInBackground() {
  AppState.currentState = 'background';
  SecureStore.phone.locked = true;
  backgroundTask.define(() => checkForAlerts(createStore()));
  const outcome = TaskManager.defineTask.mock.lastCall[1]();
  await wait(3);
  AppState.currentState = 'active';
  SecureStore.phone.locked = false;
  return outcome;
}

test('from choosing a server to signing out', async () => {
  Constants.expoConfig.hostUri = undefined;
  jest.requireActual('../../index');
  expect(TaskManager.defineTask).toHaveBeenCalledTimes(1);
  render(createElement(registerRootComponent.mock.lastCall[0]));
  await wait();
  fireEvent.changeText(screen.getByLabelText('Server address'), 'pumps.example.com');
  await tap('Connect');
  await enterCredentials();
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(expect.any(String), { minimumInterval: 15 });

  const command = { id: 'c1', type: 'lock', state: 'pending', issuedAt: NOW };
  server.replies['POST /dispensers/pump-1/commands'] = () => command;
  await tap('Dispensers', 'Pump 1', 'Lock');
  fireEvent.changeText(screen.getByLabelText('Reason (optional)'), 'Hose split');
  await tap('Lock dispenser');
  expect(callsTo('POST /dispensers/pump-1/commands')).toMatchObject([{ body: { type: 'lock', reason: 'Hose split' } }]);
  const locked = { status: 'locked', lockedFlag: true, command: { ...command, state: 'acknowledged' } };
  server.replies['GET /dispensers/pump-1'] = () => ({ ...dispenser, ...locked });
  await wait(6);
  expect(screen.getByLabelText('Unlock')).toBeOnTheScreen();

  screen.unmount();
  server.raised.push(alert('leak'));
  expect(await checkInBackground()).toBe(BackgroundTask.BackgroundTaskResult.Success);
  const [notification] = Notifications.tray.values();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });
  await restart();
  await wait(3);
  expect(screen.getByTestId('condition')).toBeOnTheScreen();
  expect(titles()).toEqual(['Critical: Fault leak']);

  server.replies['GET /reports'] = () => list([]);
  server.replies['POST /reports'] = server.replies['GET /reports/r1'] = () => report();
  await tap('Back', 'Reports', 'Generate report', 'Download CSV');
  expect(File.downloadFileAsync.mock.lastCall[0]).toBe(`${ORIGIN}/api/reports/r1/file`);
  expect(Sharing.shareAsync).toHaveBeenCalledTimes(1);

  await tap('Back', 'Dashboard', 'Settings', 'Sign out');
  expect(screen.getByText(ORIGIN)).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync('session-token')).toBeNull();
  expect(Notifications.tray.size).toBe(0);
  expect(new Set(server.calls.map(({ baseURL }) => baseURL))).toEqual(new Set([`${ORIGIN}/api`]));
});

test('a background check that fails loses nothing', async () => {
  await signIn();
  screen.unmount();
  server.raised.push(alert('A'));
  server.down = true;
  expect(await checkInBackground()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
  server.down = false;
  await checkInBackground();
  await checkInBackground();
  expect(titles()).toEqual(['Critical: Fault A']);
});

test('a background check says once that the session has ended, and then stops', async () => {
  await signIn();
  screen.unmount();
  server.replies['GET /alerts/feed'] = refuse(401, 'Sign in again.');
  await checkInBackground();
  await checkInBackground();
  expect(titles()).toEqual(['You have been signed out']);
  expect(Notifications.tray.size).toBe(1);
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalled();
});

test('an app suspended in mid-request is not called live until it has read again', async () => {
  await signIn();
  let cut;
  server.replies['GET /dashboard'] = () => new Promise((_, reject) => (cut = reject));
  await wait(5);
  await moveApp('background');
  jest.setSystemTime(Date.now() + 3_600_000);
  await moveApp('active');
  expect(screen.queryByText('Live')).toBeNull();

  server.replies['GET /dashboard'] = () => dashboard({ available: 1 });
  await act(async () => cut(new Error('Network Error')));
  await wait(6);
  expect(screen.getByText('Live')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 available')).toBeOnTheScreen();
});
