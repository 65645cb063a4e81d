import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, RefreshControl } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Text } from '../../../app/components/common/Text';
import { callsTo, layOut, server, signIn, wait } from '../support/phone';
import { counts, dashboard, site } from '../support/replies';

// Every part draws its words through Text, so its calls tell which parts were drawn again.
jest.mock('../../../app/components/common/Text', () => ({
  Text: jest.fn(jest.requireActual('../../../app/components/common/Text').Text),
}));

const chart = () => screen.getByRole('adjustable');

test('a pull refreshes at once, and spins only for that', async () => {
  await signIn();
  const control = () => screen.UNSAFE_getByType(RefreshControl);
  server.replies['GET /dashboard'] = () =>
    new Promise((resolve) => setTimeout(() => resolve(dashboard({ available: 1 })), 1000));

  fireEvent(control(), 'refresh');
  await wait();
  expect(control().props.refreshing).toBe(true);
  await wait(1);
  expect(screen.getByText('1 of 2 available')).toBeOnTheScreen();

  await wait(5);
  expect(callsTo('GET /dashboard')).toHaveLength(3);
  expect(control().props.refreshing).toBe(false);
});

test('a screen reader hears a summary of the chart and steps through its hours', async () => {
  await signIn();
  const step = (actionName) => fireEvent(chart(), 'accessibilityAction', { nativeEvent: { actionName } });
  expect(chart()).toHaveAccessibleName(/^Volume by hour, Today, 40\.00\sL, peak hour 14:00–15:00$/);
  expect(chart()).toHaveAccessibilityValue({ text: /^15:00–16:00, 10\.00\sL so far, Compared once the hour is in$/ });
  step('decrement');
  expect(chart()).toHaveAccessibilityValue({ text: /^14:00–15:00, 30\.00\sL, Last week 5\.00\sL$/ });
  for (let count = 0; count < 12; count += 1) step('increment');
  expect(chart()).toHaveAccessibilityValue({ text: /^23:00–24:00, Nothing heard yet/ });
});

test('a drag along the chart reads the hour under the finger', async () => {
  await signIn();
  layOut(chart());
  await wait();
  act(() => fireGestureHandler(getByGestureTestId('hour-drag'), [{ x: 100 }, { x: 100 }, { x: 210 }]));
  expect(screen.getByTestId('chosen-hour')).toHaveTextContent(/^14:00–15:0030\.00/);
});

test('at 200% text the tiles wrap into wider ones', async () => {
  const window = Dimensions.get('window');
  const setFontScale = (fontScale) => act(() => Dimensions.set({ window: { ...window, width: 320, fontScale } }));
  setFontScale(1);
  await signIn();
  expect(screen.getByLabelText('Idle: 2')).toHaveStyle({ flexBasis: 50 });
  setFontScale(2);
  expect(screen.getByLabelText('Idle: 2')).toHaveStyle({ flexBasis: 80 });

  const { props } = screen.getByText('74.00 EUR');
  expect([props.numberOfLines, props.allowFontScaling, props.maxFontSizeMultiplier]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test('a refresh draws again only the parts whose data changed', async () => {
  const landmarks = ['Fueling', '74.00 EUR', 'Harbour Road', 'Ring Road', 'All clear', '15:00–16:00'];
  async function redrawnBy(changes) {
    server.replies['GET /dashboard'] = () => dashboard(changes);
    Text.mockClear();
    await wait(5);
    return landmarks.filter((word) => Text.mock.calls.some(([{ children }]) => children === word));
  }

  await signIn();
  const fueling = { counts: { ...counts, idle: 1, fueling: 1 } };
  expect(await redrawnBy({})).toEqual([]);
  expect(await redrawnBy(fueling)).toEqual(['Fueling']);
  const sites = [site('Harbour Road'), site('Ring Road', { volume: '21.000' })];
  expect(await redrawnBy({ ...fueling, sites })).toEqual(['Ring Road']);
});
