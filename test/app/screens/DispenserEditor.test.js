import { fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { callsTo, server, signIn, tap, wait } from '../support/phone';
import { site } from '../support/replies';

beforeEach(async () => {
  server.replies['GET /sites/Harbour Road'] = () =>
    site('Harbour Road', { id: '01900000-0000-7000-8000-000000000000' });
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

test('with location denied, the pin is placed by hand', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  await tap('Use my position');
  expect(screen.getByText(/Location is not allowed\. Place the pin by hand/)).toBeOnTheScreen();

  fireEvent(screen.getByTestId('map'), 'press', {
    nativeEvent: { coordinate: { latitude: 53.5001, longitude: 9.9002 } },
  });
  await wait();
  await tap('Save');
  expect(callsTo('PATCH /dispensers/pump-1')).toMatchObject([{ body: { lat: 53.5001, lng: 9.9002 } }]);
});
