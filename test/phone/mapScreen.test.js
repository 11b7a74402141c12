// The Map and Week tabs on the phone's own base map, through the real routes.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { POTOMAC } from '../support/potomac.js';
import { launch, layOut, tap } from './support/phone.js';

const DRAWN = { includeHiddenElements: true };
const WHILE_COVERED = Platform.select({ android: 0, ios: 1 });

const nativeMaps = () => screen.queryAllByTestId('base-map', DRAWN);
const expectMaps = (count) => waitFor(() => expect(nativeMaps()).toHaveLength(count));

test('Android frees its map under a gauge or another tab, keeps it under a sheet, and returns to the right place', async () => {
  await launch('/');
  layOut(await screen.findByTestId('live-map'), 390, 760);
  await screen.findByTestId(`label-${POTOMAC.siteId}`, DRAWN);
  const region = { latitude: 40, longitude: -100, latitudeDelta: 1, longitudeDelta: 0.5 };
  fireEvent(nativeMaps()[0], 'regionChangeComplete', { nativeEvent: { region } });
  const expectToOpenAt = (lon) =>
    Platform.OS === 'android' &&
    expect(nativeMaps()[0].props.initialCamera.center.longitude).toBeCloseTo(lon);

  await tap('Report');
  await screen.findByText('How’s the water?');
  expect(nativeMaps()).toHaveLength(1);
  await tap('Close');

  await tap('Logbook', 'tab');
  await screen.findByText('No entries yet');
  await expectMaps(WHILE_COVERED);
  await tap('Map', 'tab');
  await expectMaps(1);
  expectToOpenAt(-100);

  fireEvent.changeText(screen.getByRole('searchbox'), POTOMAC.siteId);
  await tap(/8,120 cfs/);
  await screen.findByText(/USGS 01646500/);
  await expectMaps(WHILE_COVERED);
  await tap('Back');
  await expectMaps(1);
  expectToOpenAt(POTOMAC.lon);
});

test('a finger drags Week’s timeline, and stops at its end', async () => {
  await launch('/week');
  layOut(await screen.findByTestId('week-map'), 390, 760);
  const slider = await screen.findByRole('slider', { disabled: false });
  layOut(
    slider.find(({ type, props }) => type === 'View' && props.onLayout),
    334,
    30,
  );
  await waitFor(() => expect(getByGestureTestId('timeline').config.enabled).toBe(true));
  const dragTo = (x) =>
    act(() => fireGestureHandler(getByGestureTestId('timeline'), [{ x: 11 }, { x: 20 }, { x: 30 }, { x }]));

  dragTo(211);
  expect(slider).toHaveAccessibilityValue({ now: 100 });
  dragTo(500);
  expect(slider).toHaveAccessibilityValue({ now: 167 });
});
