// Every screen, from index.js through the real routes and phone services to the real server.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { DeviceEventEmitter, KeyboardAvoidingView, Linking, Platform } from 'react-native';
import { POTOMAC } from '../support/potomac.js';
import { gps } from './support/gps.js';
import { nativeFaults } from './support/nativeFaults.js';
import { goBack, launch, layOut, tap } from './support/phone.js';
import { pushDevice } from './support/pushDevice.js';
import { testOn } from './support/testOn.js';

jest.mock('expo-splash-screen');

const DETAIL = `/gauge/${POTOMAC.siteId}`;
const DRAWN = { includeHiddenElements: true };

const complaints = [];
for (const level of ['error', 'warn']) {
  jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(parts.join(' ')));
}

async function sees(text) {
  await screen.findAllByText(text);
  expect(nativeFaults(screen.toJSON())).toEqual([]);
}

afterEach(() => {
  expect(complaints.splice(0)).toEqual([]);
});

test('the splash screen gives way to onboarding, which asks for location', async () => {
  let finishReading;
  AsyncStorage.getAllKeys.mockReturnValueOnce(new Promise((resolve) => (finishReading = resolve)));
  await launch('/', { onboarded: false, permission: { status: 'undetermined', canAskAgain: true } });
  expect(hideSplashScreen).not.toHaveBeenCalled();
  finishReading([]);
  await sees('See how your river is running');
  expect(hideSplashScreen).toHaveBeenCalled();
  await tap('Next');
  await tap('Next');
  expect(gps.native.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await tap('Continue');
  await screen.findByTestId('live-map');
  expect(gps.native.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('the Map draws gauges and moving rivers, and a tap on the base map opens a gauge', async () => {
  await launch('/');
  layOut(await screen.findByTestId('live-map'), 390, 760);
  expect(await screen.findByTestId(`label-${POTOMAC.siteId}`, DRAWN)).toHaveTextContent('8,120 cfs');
  await screen.findAllByTestId('current-phase', DRAWN);
  await tap('Legend: what the colors mean');
  await sees(/Normal does not mean safe/);
  await tap('Close');

  const coordinate = { latitude: POTOMAC.lat, longitude: POTOMAC.lon };
  fireEvent.press(screen.getByTestId('base-map'), { nativeEvent: { coordinate } });
  await sees(/USGS 01646500/);
});

test('Detail charts the gauge, and a slide along the chart reads it', async () => {
  await launch(DETAIL);
  await sees('8,120 cfs');
  const boxes = () => screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  await screen.findByTestId('chart-key');
  for (const box of boxes()) layOut(box, 334, 190);
  await screen.findByTestId('chart');

  await act(async () => fireGestureHandler(getByGestureTestId('scrub'), [{ x: 200 }, { x: 334 }]));
  expect(screen.getByTestId('crosshair')).toHaveTextContent(/8,120 cfs/);
  expect(nativeFaults(screen.toJSON())).toEqual([]);
});

test('the range sheet asks before it drops what was typed', async () => {
  await launch(DETAIL);
  await tap(/Set my range/);
  fireEvent.changeText(screen.getByLabelText(/^Low/), '3000');
  await tap('Close');
  await sees('Discard your changes?');
  await tap('Keep editing');
  expect(screen.getByLabelText(/^Low/)).toHaveDisplayValue('3000');
});

test('a report is posted at the gauge, and shows in its area', async () => {
  await launch(DETAIL);
  await tap('Post report');
  await sees(/You’re at the Potomac/);
  await tap('Muddy', 'checkbox');
  await tap('Post');
  await sees('Report posted');
  await sees('Yours');
  await screen.unmountAsync();

  await launch('/area?lat=38.95&lon=-77.15');
  await sees('Muddy');
});

test('Nearby lists the closest gauge first, and location goes off with the tab', async () => {
  await launch('/nearby');
  await sees('Potomac River');
  expect(screen.getAllByRole('button', { name: /cfs/ })[0]).toHaveAccessibleName(/8,120 cfs/);
  expect(gps.watches()).toHaveLength(1);
  await tap('Settings');
  await sees('Clear cache');
  await waitFor(() => expect(gps.watches()).toEqual([]));
});

test('with location denied, Nearby leads to the phone’s Settings', async () => {
  await launch('/nearby', { permission: { status: 'denied', canAskAgain: false } });
  await sees('Turn on location to see nearby gauges');
  await tap('Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a suggested river becomes a favorite, with a range and a day ahead', async () => {
  await launch('/favorites');
  await tap(/^Add Potomac River/);
  await tap('Done');
  await screen.findByTestId('sparkline', DRAWN);
  await tap('Set my range');
  fireEvent.changeText(screen.getByLabelText(/^Low/), '3000');
  await tap('Save');
  await sees(/^In range/);
  await screen.findByTestId('sparkline-range', DRAWN);
  fireEvent.press(screen.getAllByRole('radio').at(-1));
  await sees(/sunrise to sunset/);
});

test('the Week loads, and a screen reader can move its slider', async () => {
  await launch('/week');
  layOut(await screen.findByTestId('week-map'), 390, 760);
  const slider = await screen.findByRole('slider', { disabled: false });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(slider).toHaveAccessibilityValue({ now: 3 });
  await sees('Week in Review');
});

test('a logbook entry is saved with the keyboard open', async () => {
  await launch('/logbook');
  await sees('No entries yet');
  await tap('New entry');
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Smallmouth at dusk');

  const form = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).findByType('View');
  layOut(form, 390, 844);
  const shown = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' });
  await act(async () => DeviceEventEmitter.emit(shown, { endCoordinates: { screenY: 508, height: 336 } }));
  expect(form).toHaveStyle({ paddingBottom: 336 });

  await tap('Save');
  expect(await screen.findByTestId('entry')).toHaveTextContent(/Smallmouth at dusk/);
});

test('a link to nowhere says so', async () => {
  await launch('/no/such/screen');
  await sees('That link leads nowhere');
});

testOn('android', 'the back button steps back through onboarding', async () => {
  await launch('/', { onboarded: false });
  await tap('Next');
  goBack();
  await sees('See how your river is running');
});

test('Android’s back button and iOS’s swipe ask before they leave a changed entry', async () => {
  await launch('/logbook');
  await tap('New entry');
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Half a thought');
  goBack();
  await sees('Discard this entry?');
});

test('a tapped push opens its gauge from a cold start, where the bell turns on and off', async () => {
  jest.spyOn(console, 'debug').mockReturnValue();
  pushDevice.reset({ launchedBy: { siteId: POTOMAC.siteId } });
  await launch('/logbook');
  await sees(/USGS 01646500/);
  await tap('Notify me');
  await sees(/no warning system/);
  expect(pushDevice.expoRequests).toEqual([]);
  await tap('Continue');
  await tap('Notifications on');
  expect(pushDevice.expoRequests).toHaveLength(1);
  await tap('Turn off');
  await screen.findByRole('button', { name: 'Notify me' });
  expect(pushDevice.native.tokens.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
});
