import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { originsFor } from '../../../app/utils/typedAddress';
import { callsTo, enterCredentials, launch, refuse, restart, server, signIn, tap } from '../support/phone';

const { hostUri } = Constants.expoConfig;

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  Constants.expoConfig.hostUri = hostUri;
});

async function connectTo(address) {
  fireEvent.changeText(screen.getByLabelText('Server address'), address);
  await tap('Connect');
}

test.each([
  [' Pumps.Example.COM/ ', ['https://pumps.example.com']],
  ['https://pumps.example.com/api/', ['https://pumps.example.com']],
  ['192,168,1,20 : 3000', ['https://192.168.1.20:3000', 'http://192.168.1.20:3000']],
  ['http://pumps.example.com', ['http://pumps.example.com']],
  ['tom@example.com', []],
  ['two words', []],
])('the address %p may mean %p', (typed, origins) => {
  expect(originsFor(typed)).toEqual(origins);
});

test('in development the server is on the machine that serves the app', async () => {
  await signIn();
  expect(callsTo('GET /dashboard')[0].baseURL).toBe('http://dev-machine.test:3000/api');
});

test('a build with its own server asks for none', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://pumps.example.com';
  await launch();
  expect(screen.queryByText('Change server')).toBeNull();
  await enterCredentials();
  expect(callsTo('GET /dashboard')[0].baseURL).toBe('https://pumps.example.com/api');
});

test('any other build asks for the address, checks it and remembers it', async () => {
  Constants.expoConfig.hostUri = undefined;
  await launch();
  server.replies['GET /health'] = refuse(404, 'Not found');
  await connectTo('www.example.com');
  expect(screen.getByText('That is not a Fuel Pump Monitoring server')).toBeOnTheScreen();

  server.replies['GET /health'] = () => ({ status: 'ok' });
  await connectTo('Pumps.example.com');
  await restart();
  expect(screen.getByText('https://pumps.example.com')).toBeOnTheScreen();
});

test('another server gets neither the token nor the cache of the first', async () => {
  await signIn();
  process.env.EXPO_PUBLIC_API_URL = 'https://other.example.com';
  server.calls = [];
  await restart();
  expect(screen.getByLabelText('Sign in')).toBeOnTheScreen();
  expect(server.calls.filter(({ headers }) => headers.Authorization)).toEqual([]);
  expect((await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join()).not.toContain('Harbour Road');
});
