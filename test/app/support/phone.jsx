// Runs the whole app on fake timers, with scripted replies in place of the network.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { App } from '../../../app/App';
import { client } from '../../../app/services/http';
import { tokenStorage } from '../../../app/services/tokenStorage';
import { createStore } from '../../../app/store';
import * as sample from './replies';

/** `replies` maps `METHOD /path` to a function of the request. The feed serves `raised`, counted by its cursor. */
export const server = {};

export const refuse = (status, message) => () => Promise.reject({ response: { status, data: { error: { message } } } });

async function feed({ params: { after, wait } }) {
  const from = Number(after ?? server.raised.length);
  for (let held = 0; held < wait && server.raised.length === from; held += 0.25) {
    await new Promise((resolve) => setTimeout(resolve, 250));
  }
  return { items: server.raised.slice(from), cursor: String(server.raised.length) };
}

client.defaults.adapter = async ({ baseURL, method, url, params, data, headers }) => {
  const call = { endpoint: `${method.toUpperCase()} ${url}`, baseURL, params, body: data && JSON.parse(data), headers };
  server.calls.push(call);
  const reply = await server.replies[call.endpoint]?.(call);
  if (server.down) throw new Error('Network Error');
  return { status: 200, data: JSON.stringify(reply ?? {}) };
};

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(sample.NOW) });
  await Promise.all([AsyncStorage.clear(), tokenStorage.clear()]);
  Object.assign(server, { calls: [], raised: [], down: false });
  AppState.currentState = 'active';
  Constants.executionEnvironment = 'standalone';
  SecureStore.phone.locked = false;
  Notifications.tray.clear();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  server.replies = {
    'GET /health': () => ({ status: 'ok' }),
    'POST /auth/sign-in': () => ({ token: 'secret-token', user: sample.user }),
    'GET /me': () => sample.user,
    'GET /dashboard': () => sample.dashboard(),
    'GET /sites': () => sample.list([sample.site('Harbour Road')]),
    'GET /dispensers': () => sample.list([sample.dispenser]),
    'GET /dispensers/pump-1': () => sample.dispenser,
    'GET /alerts': () => sample.list(server.raised),
    'GET /alerts/counts': () => ({ open: server.raised.length, clearedUnseen: 0 }),
    'GET /alerts/feed': feed,
  };
});

afterEach(() => jest.clearAllTimers());

export const callsTo = (endpoint) => server.calls.filter((call) => call.endpoint === endpoint);

/** Lets time pass in small steps, so that what each render sets off happens too. */
export async function wait(seconds = 0.5) {
  for (let left = seconds * 1000; left > 0; left -= 250) await act(() => jest.advanceTimersByTimeAsync(250));
}

export async function tap(...names) {
  for (const name of names) {
    fireEvent.press(screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1));
    await wait();
  }
}

export async function launch(store = createStore()) {
  render(<App store={store} />);
  await wait();
}

export async function restart() {
  screen.unmount();
  await launch();
}

export async function signIn() {
  await launch();
  await enterCredentials();
}

export async function enterCredentials() {
  fireEvent.changeText(screen.getByLabelText('Email'), sample.user.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a password');
  await tap('Sign in');
  await wait();
}

export async function moveApp(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  await wait();
}

export const layOut = (view) => fireEvent(view, 'layout', { nativeEvent: { layout: { width: 340, height: 400 } } });
