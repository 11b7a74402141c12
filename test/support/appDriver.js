// Does to the app in a page what a phone and its surroundings would.
import { isApiPath } from '../../dev/server/site.js';
import { US_UNITS } from '../../rules/units.js';
import { pageStorage } from './pageStorage.js';

// Chromium logs this for every refused or failed request, which the app is meant to meet.
const FAILED_REQUEST_NOTE = /^Failed to load resource/;

const toApi = (url) => isApiPath(new URL(url).pathname);

/** Runs in the page: changes the dev panel's switches (dev/browser/switches.js) and gives them all. */
function changeSwitches(changes) {
  const key = 'creekword-test-switches';
  const switches = { ...JSON.parse(localStorage.getItem(key)), ...changes };
  localStorage.setItem(key, JSON.stringify(switches));
  window.dispatchEvent(new StorageEvent('storage', { key }));
  return switches;
}

/** Runs in the page. React Native's AppState follows the page's visibility. */
function setVisibility(state) {
  Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
  document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
}

export function createAppDriver(page, defaultStack) {
  const storage = pageStorage(page);
  const context = page.context();
  const problems = [];
  const requests = [];
  let { siteUrl } = defaultStack;

  page.on('pageerror', (error) => problems.push(`Page error: ${error.stack ?? error.message}`));
  page.on('console', (message) => {
    if (message.type() !== 'error') return;
    if (FAILED_REQUEST_NOTE.test(message.text()) && toApi(message.location().url)) return;
    problems.push(`Console error: ${message.text()} (${message.location().url})`);
  });
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (!protocol.startsWith('http')) return;
    if (origin !== siteUrl) problems.push(`Request to another host: ${request.url()}`);
    else if (toApi(request.url())) requests.push(request);
  });

  const goto = (path) => page.goto(siteUrl + path);

  /** Takes `{lat, lon, accuracyM = 5}`, 'searching' (allowed, but no fix) or 'denied'. */
  async function setLocation(location) {
    const { lat, lon, accuracyM = 5 } = location;
    await context.setGeolocation(
      typeof location === 'string' ? null : { latitude: lat, longitude: lon, accuracy: accuracyM },
    );
    if (location === 'denied') await context.clearPermissions();
    // Chromium denies whatever a grant leaves out.
    await context.grantPermissions(location === 'denied' ? [] : ['geolocation']);
  }

  /** An empty page of the site, from which its storage can be filled before the app starts. */
  async function openBlankPage() {
    const body = '<link rel="icon" href="data:,">';
    await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body }), { times: 1 });
    await goto('/blank');
  }

  return {
    problems,
    requests,
    storage,
    setLocation,

    /** Installs and starts the app: past onboarding unless `fresh`, and never asked for location unless given one. */
    async open({
      path = '/',
      fresh,
      units = US_UNITS,
      camera,
      location,
      stored,
      offline = false,
      stack,
    } = {}) {
      siteUrl = (stack ?? defaultStack).siteUrl;
      await openBlankPage();
      await storage.write({
        ...(!fresh && { 'user:settings': { ...units, onboarded: true } }),
        ...(camera && { 'user:camera': { lat: camera.lat, lon: camera.lon, zoom: camera.zoom } }),
        ...stored,
      });
      await page.evaluate(changeSwitches, { offline });
      if (location) await setLocation(location);
      await goto(path);
    },

    close: () => page.goto('about:blank'),

    /** A cold start that keeps what is stored, on the same screen unless given a path. */
    restart: (path) => (path ? goto(path) : page.reload()),

    // Playwright's own `setOffline` would also stop the page from loading again.
    goOffline: () => page.evaluate(changeSwitches, { offline: true }),
    goOnline: () => page.evaluate(changeSwitches, { offline: false }),

    /** Changes the dev panel's switches, if given any, and gives them all. */
    switches: (changes = {}) => page.evaluate(changeSwitches, changes),

    toBackground: () => page.evaluate(setVisibility, 'hidden'),
    toForeground: () => page.evaluate(setVisibility, 'visible'),

    /** Whether the app has sent the user to the phone's Settings. */
    openedSettings: async () => (await page.evaluate(changeSwitches, {})).settingsAsked === true,
  };
}
