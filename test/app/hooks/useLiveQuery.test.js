import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { callsTo, moveApp, signIn, tap, wait } from '../support/phone';

test('only the screen in view refreshes, every 5 s', async () => {
  await signIn();
  await wait(10);
  expect(callsTo('GET /dashboard')).toHaveLength(3);

  await tap('Dispensers');
  await wait(10);
  expect(callsTo('GET /dashboard')).toHaveLength(3);
  expect(callsTo('GET /dispensers')).toHaveLength(3);

  await tap('Dashboard');
  expect(callsTo('GET /dashboard')).toHaveLength(4);
});

test('nothing is asked in the background, and the screen refreshes on return', async () => {
  await signIn();
  await moveApp('background');
  const feedCalls = callsTo('GET /alerts/feed').length;
  await wait(40);
  expect(callsTo('GET /dashboard')).toHaveLength(1);
  expect(callsTo('GET /alerts/feed')).toHaveLength(feedCalls);
  await moveApp('active');
  expect(callsTo('GET /dashboard')).toHaveLength(2);
});

test('airplane mode shows the banner and disables Lock at once, until the server answers again', async () => {
  await signIn();
  await tap('Dispensers', 'Pump 1');
  const setConnected = (isConnected) => act(() => void NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));

  setConnected(false);
  expect(screen.getByText(/^Offline — data from \d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Lock')).toBeDisabled();

  setConnected(true);
  await wait();
  expect(screen.getByLabelText('Lock')).toBeEnabled();
});
