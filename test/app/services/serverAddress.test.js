import { serverAddress } from '../../../app/services/serverAddress';

afterEach(() => delete process.env.EXPO_PUBLIC_API_URL);

test('in development the server is on the machine that serves the app', () => {
  expect(serverAddress()).toBe('http://dev-machine.test:3000');
});

test('the setting comes first', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://pumps.example.com';
  expect(serverAddress()).toBe('https://pumps.example.com');
});
