import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { dispatchCommand } from 'react-native/Libraries/ReactNative/RendererProxy.js';
import { BaseMap } from '../../src/api/services/phone/BaseMap.js';
import { DARK, LIGHT } from '../../src/components/ui/colors.js';
import { testOn } from './support/testOn.js';

const SIZE = { width: 512, height: 800 };
const POTOMAC = { lat: 38.95, lon: -77.13, zoom: 9 };
const SKAGIT = { lat: 48.44, lon: -122.33, zoom: 10 };

jest.mock('react-native/Libraries/ReactNative/RendererProxy.js', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy.js'),
  dispatchCommand: jest.fn(),
}));

const commands = () => dispatchCommand.mock.calls.map(([, name, [json]]) => [name, JSON.parse(json)]);

const nativeMap = () => screen.getByTestId('base-map');
const send = (event, nativeEvent) => fireEvent(nativeMap(), event, { nativeEvent });
const nextFrame = () => act(() => jest.advanceTimersByTime(20));
const regionAt = (longitude, longitudeDelta = 45) => ({
  region: { latitude: 45, latitudeDelta: 30, longitude, longitudeDelta },
});

function show({ hasKey = true, colors = LIGHT } = {}) {
  Constants.expoConfig.extra.hasGoogleMapsKey.ios = hasKey;
  const props = { ref: createRef(), onMove: jest.fn(), onSettle: jest.fn(), onPress: jest.fn() };
  const map = (covered) => (
    <BaseMap {...props} initialCamera={POTOMAC} size={SIZE} colors={colors} covered={covered} />
  );
  render(map(false));
  return { ...props, setCovered: (covered) => screen.rerender(map(covered)) };
}

beforeEach(() => {
  jest.useFakeTimers();
  dispatchCommand.mockClear();
});

test('is Google’s map, flat, north up, unpadded and childless', () => {
  show();
  send('mapReady');
  const { type, props, children } = nativeMap();
  expect(type).toBe(Platform.select({ ios: 'RNMapsGoogleMapView', android: 'RNMapsMapView' }));
  expect(props).toMatchObject({
    initialCamera: { center: { latitude: 38.95, longitude: -77.13 }, zoom: 9, pitch: 0, heading: 0 },
    rotateEnabled: false,
    pitchEnabled: false,
  });
  expect(props.mapPadding).toBeUndefined();
  expect(children).toEqual([]);
});

test('turns dark by its style alone', () => {
  show({ colors: DARK });
  expect(nativeMap().props.userInterfaceStyle).toBe('light');
  expect(nativeMap().props.customMapStyleString).toContain(DARK.land);
});

test.each([
  ['an ordinary view', regionAt(-100), -100],
  ['Android’s negative span across 180°', regionAt(-170, -315), -170],
  ['iOS’s longitude past 180°', regionAt(190), -170],
])('reads the camera from %s', (_name, event, lon) => {
  const { onSettle } = show();
  send('regionChangeComplete', event);
  // On Mercator's map, halfway from 30° to 60° is 47.06°. An eighth of the world in 512 dp is zoom 4.
  expect(onSettle).toHaveBeenCalledWith({ lat: expect.closeTo(47.06), lon, zoom: 4 });
});

test('reports the newest move of a frame, none after settling and none before layout', () => {
  const { onMove } = show();
  send('regionChange', { region: { latitude: 0, longitude: 0, latitudeDelta: 0, longitudeDelta: 0 } });
  nextFrame();
  send('regionChange', regionAt(-100));
  send('regionChange', regionAt(-101));
  nextFrame();
  send('regionChange', regionAt(-102));
  send('regionChangeComplete', regionAt(-103));
  nextFrame();
  expect(onMove.mock.calls.map(([camera]) => camera.lon)).toEqual([-101]);
});

test.each(['press', 'poiClick'])('reports a %s by its coordinate', (event) => {
  const { onPress } = show();
  send(event, { coordinate: { latitude: 39, longitude: -77 }, position: { x: 900, y: 1200 } });
  expect(onPress).toHaveBeenCalledWith({ lat: 39, lon: -77 });
});

test('glides and jumps', () => {
  const { ref } = show();
  send('mapReady');
  dispatchCommand.mockClear();
  ref.current.glideTo(SKAGIT);
  ref.current.jumpTo(SKAGIT);
  const camera = { center: { latitude: 48.44, longitude: -122.33 }, zoom: 10, pitch: 0, heading: 0 };
  expect(commands()).toEqual([
    ['animateCamera', camera],
    ['setCamera', camera],
  ]);
});

const openedAt = () => nativeMap().props.initialCamera.center.longitude;

test('a covered map is freed on Android and kept on iOS, and comes back where it was', () => {
  const { setCovered } = show();
  send('mapReady');
  send('regionChangeComplete', regionAt(-100));
  setCovered(true);
  expect(screen.queryAllByTestId('base-map')).toHaveLength(Platform.select({ android: 0, ios: 1 }));
  setCovered(false);
  expect(openedAt()).toBe(Platform.select({ android: -100, ios: POTOMAC.lon }));
});

testOn('android', 'a command to a covered map, or to one that is starting, opens the next one there', () => {
  const { ref, onSettle, setCovered } = show();
  setCovered(true);
  act(() => ref.current.glideTo(SKAGIT));
  expect(onSettle).toHaveBeenLastCalledWith(SKAGIT);
  setCovered(false);
  expect(openedAt()).toBe(SKAGIT.lon);

  act(() => ref.current.jumpTo(POTOMAC));
  expect(openedAt()).toBe(POTOMAC.lon);
  expect(commands()).toEqual([]);
});

testOn('android', 'a command that is lost while the map is made anew is sent again', () => {
  const { ref } = show();
  send('mapReady');
  ref.current.glideTo(SKAGIT);
  dispatchCommand.mockClear();
  send('mapReady');
  expect(commands()).toMatchObject([['setCamera', { center: { longitude: SKAGIT.lon }, zoom: 10 }]]);
});

testOn('android', 'a fling that is covered before it ends settles where it had got to', () => {
  const { onSettle, setCovered } = show();
  send('regionChange', regionAt(-100));
  nextFrame();
  setCovered(true);
  expect(onSettle.mock.calls).toMatchObject([[{ lon: -100 }]]);
});

testOn('ios', 'without a key is Apple’s map, moved by region', () => {
  const { ref } = show({ hasKey: false });
  expect(nativeMap().type).toBe('RNMapsMapView');
  ref.current.jumpTo(SKAGIT);
  expect(commands()).toMatchObject([['animateToRegion', { longitudeDelta: expect.closeTo(360 / 512) }]]);
});
