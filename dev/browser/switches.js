// What the dev panel makes of the device. It is kept in localStorage, which also carries a change
// between the panel's page and the frame that holds the app.
import { create } from 'zustand';
import { pageSettings } from './pageSettings.js';

const KEY = `creekword-${pageSettings.storageName}-switches`;

/** `location` is 'browser', 'denied' or a kind of spot; `spot` is where that is: `{lat, lon, siteId, gaugeName}`. */
const DEFAULTS = {
  offline: false,
  location: 'browser',
  spot: null,
  settingsAsked: false,
  pushPermission: 'undetermined',
  pushToken: null,
  dismissedPushes: [],
  tappedPush: null,
  news: null,
  isNoon: false,
  shared: null,
};

const readSaved = () => ({ ...DEFAULTS, ...JSON.parse(localStorage.getItem(KEY)) });

export const useSwitches = create(readSaved);

export const currentSwitches = useSwitches.getState;

export function setSwitches(changes) {
  localStorage.setItem(KEY, JSON.stringify({ ...readSaved(), ...changes }));
  useSwitches.setState(changes);
}

/** Calls `listener` whenever `select(switches)` changes. Gives a function that stops it. */
export const onSwitch = (select, listener) =>
  useSwitches.subscribe((switches, before) => {
    if (select(switches) !== select(before)) listener();
  });

export function followOtherFrames() {
  window.addEventListener('storage', (event) => {
    if (event.key === KEY) useSwitches.setState(readSaved());
  });
}
