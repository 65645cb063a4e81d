import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { PALETTES } from '../../../app/constants/palettes';
import { layOut, server, signIn, tap, wait } from '../support/phone';
import { counts, dispenser, list } from '../support/replies';

let status;

beforeEach(() => {
  status = 'idle';
  Constants.expoConfig.extra.hasGoogleMapsKey = true;
  server.replies['GET /map'] = () =>
    list([{ id: 'Harbour Road', name: 'Harbour Road', lat: 53.5, lng: 9.9, counts: { ...counts, alert: 1 } }]);
  server.replies['GET /dispensers'] = ({ params }) => list(params.located ? [{ ...dispenser, status }] : []);
});

test("a site's marker opens into its dispensers, whose card leads to the dispenser", async () => {
  await signIn();
  await tap('Map');
  expect(screen.getByTestId('pin')).toHaveStyle({ backgroundColor: PALETTES.light.red.text });
  expect(screen.getByText('1/3')).toBeOnTheScreen();
  await tap('Harbour Road, 1 alert, 2 idle');
  expect(screen.getByLabelText('Pump 1, idle')).toHaveProp('coordinate', { latitude: 53.5, longitude: 9.9 });
  await tap('Pump 1, idle', 'Pump 1');
  expect(screen.getByTestId('condition')).toBeOnTheScreen();
});

test('a marker turns grey when its dispenser goes offline, and the map stays where it is', async () => {
  await signIn();
  await tap('Map', /^Harbour Road,/);
  MapView.prototype.animateToRegion.mockClear();
  status = 'offline';
  await wait(6);
  expect(screen.getByTestId('pin')).toHaveStyle({ backgroundColor: PALETTES.light.grey.text });
  expect(screen.getByLabelText('Pump 1, offline')).toHaveProp('tracksViewChanges', false);
  expect(MapView.prototype.animateToRegion).not.toHaveBeenCalled();
});

test('with no Google Maps key, Android draws the plot and iOS still its map', async () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = false;
  await signIn();
  await tap('Map');
  const [shown, absent] = Platform.OS === 'android' ? ['plot', 'map'] : ['map', 'plot'];
  expect(screen.queryByTestId(absent)).toBeNull();
  layOut(screen.getByTestId(shown));
  expect(screen.getByLabelText('Harbour Road, 1 alert, 2 idle')).toBeOnTheScreen();
});
