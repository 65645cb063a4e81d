import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { PALETTES } from '../../../app/constants/palettes';
import { layOut, server, signIn, tap, wait } from '../support/phone';
import { counts, dispenser, list } from '../support/replies';

const mapSite = (name, changes) => ({ id: name, name, lat: 53.5, lng: 9.9, counts, unlocated: {}, ...changes });
const showSites = (...sites) => (server.replies['GET /map'] = () => list(sites));

async function tapOnMap(name) {
  await tap(name);
  layOut(screen.getByTestId('map'));
  await wait();
}

let status;

beforeEach(() => {
  status = 'idle';
  Constants.expoConfig.extra.hasGoogleMapsKey = true;
  showSites(mapSite('Harbour Road', { counts: { ...counts, alert: 1 } }));
  server.replies['GET /dispensers'] = ({ params }) => list(params.located ? [{ ...dispenser, status }] : []);
});

test("a site's marker opens into its dispensers, whose card closes or leads to the dispenser", async () => {
  await signIn();
  await tapOnMap('Map');
  expect(screen.getByTestId('pin')).toHaveStyle({ backgroundColor: PALETTES.light.red.text });
  expect(screen.getByText('1/3')).toBeOnTheScreen();
  await tapOnMap('Harbour Road, 1 alert, 2 idle');
  expect(screen.getByLabelText('Pump 1, idle')).toHaveProp('coordinate', { latitude: 53.5, longitude: 9.9 });
  await tap('Pump 1, idle', 'Close');
  expect(screen.queryByTestId('map-card')).toBeNull();
  await tap('Pump 1, idle', 'Pump 1');
  expect(screen.getByTestId('condition')).toBeOnTheScreen();
});

test('a marker turns grey when its dispenser goes offline, and the map stays where it is', async () => {
  await signIn();
  await tapOnMap('Map');
  await tapOnMap(/^Harbour Road,/);
  MapView.prototype.animateToRegion.mockClear();
  status = 'offline';
  await wait(6);
  expect(screen.getByTestId('pin')).toHaveStyle({ backgroundColor: PALETTES.light.grey.text });
  expect(screen.getByLabelText('Pump 1, offline')).toHaveProp('tracksViewChanges', false);
  expect(MapView.prototype.animateToRegion).not.toHaveBeenCalled();
});

test("nearby sites are merged, with the worst state among them, an unlocated pump's included", async () => {
  showSites(
    mapSite('Harbour Road', { unlocated: { alert: 1 }, openCritical: 1 }),
    mapSite('Ring Road', { lng: 9.91 }),
    mapSite('Alpine Pass', { lat: 47, faults: 1 }),
  );
  await signIn();
  await tapOnMap('Map');
  expect(screen.getByLabelText(/^Alpine Pass, .*not cleared/)).toBeOnTheScreen();
  await tap('Zoom in on 2 sites, worst: alert');
  expect(screen.getByLabelText('Harbour Road, 1 alert, 2 idle')).toBeOnTheScreen();
});

test.each([
  ['with no Google Maps key', () => (Constants.expoConfig.extra.hasGoogleMapsKey = false)],
  ['in Expo Go', () => (Constants.executionEnvironment = 'storeClient')],
])('%s, Android draws the bundled outlines and iOS still its own map', async (_, arrange) => {
  arrange();
  await signIn();
  await tapOnMap('Map');
  const [shown, absent] = Platform.OS === 'android' ? ['outline-map', 'street-map'] : ['street-map', 'outline-map'];
  expect(screen.queryByTestId(absent)).toBeNull();
  expect(screen.getByTestId(shown)).toBeOnTheScreen();
  expect(screen.getByLabelText('Harbour Road, 1 alert, 2 idle')).toBeOnTheScreen();
});
