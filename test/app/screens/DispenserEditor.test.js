import { fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { callsTo, layOut, server, signIn, tap, wait } from '../support/phone';
import { list, site } from '../support/replies';

beforeEach(async () => {
  const id = '01900000-0000-7000-8000-000000000000';
  server.replies['GET /sites'] = () => list([site('Harbour Road', { id })]);
  server.replies[`GET /sites/${id}`] = () => site('Harbour Road', { id });
  await signIn();
  await tap('Settings', 'Sites Admin', 'Harbour Road', 'Pump 1');
});

test('location is asked for only when wanted, and fills in the coordinates', async () => {
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: -31.95, longitude: 115.86 } });
  await tap('Use my position');
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('-31.950000');
});

test('a position that is kilometres out is not taken', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 53.52, longitude: 9.9, accuracy: 2000 } });
  await tap('Use my position');
  expect(screen.getByText(/approximate/i)).toBeOnTheScreen();
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue(/^53\.50*$/);
});

test('with location denied, the pin is placed by hand', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  await tap('Use my position');
  expect(screen.getByText(/Location is not allowed\. Place the pin by hand/)).toBeOnTheScreen();

  layOut(screen.getByTestId('map'));
  fireEvent(screen.getByTestId('street-map'), 'press', {
    nativeEvent: { coordinate: { latitude: 53.5001, longitude: 9.9002 } },
  });
  await wait();
  await tap('Save');
  expect(callsTo('PATCH /dispensers/pump-1')).toMatchObject([{ body: { lat: 53.5001, lng: 9.9002 } }]);
});
