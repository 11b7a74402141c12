// Launches the phone's own entry point, and does to it what a phone would.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  configure,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { AppRegistry, DeviceEventEmitter, Linking, Platform } from 'react-native';
import { DEFAULT_SETTINGS } from '../../../rules/preferences.js';
import { POTOMAC } from '../../support/potomac.js';
import { gps } from './gps.js';

// Generous, because other checks share the processor. A passing test never waits it out.
configure({ asyncUtilTimeout: 60_000 });

const registered = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../../index.js');
const [, getEntry] = registered.mock.calls.find(([name]) => name === 'main');
const Entry = getEntry();

// On a first run, compiling a screen takes longer than a test would wait for it.
const routes = require.context('../../../src/app');
routes.keys().forEach(routes);

const store = (name, value) => AsyncStorage.setItem(`user:${name}`, JSON.stringify({ version: 1, value }));

/** A new install, opened by a link, standing at the Potomac gauge. */
export async function launch(path, { onboarded = true, permission } = {}) {
  await AsyncStorage.clear();
  await store('settings', { ...DEFAULT_SETTINGS, onboarded });
  await store('camera', { lat: POTOMAC.lat, lon: POTOMAC.lon, zoom: 10 });
  gps.reset({ permission, fix: POTOMAC });
  const link = `creekword:/${path}`;
  getLinkingURL.mockReturnValue(link);
  Linking.getInitialURL.mockResolvedValue(link);
  await renderAsync(<Entry />);
}

export const tap = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));

export const layOut = (element, width, height) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } }, persist() {} });

/** Android's back button, or iOS's swipe from the edge. */
export function goBack() {
  if (Platform.OS === 'android') return act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  const top = screen.root.findAllByType('RNSScreen').at(-1);
  const event = top.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  return fireEvent(top, event, { nativeEvent: { dismissCount: 1 } });
}
