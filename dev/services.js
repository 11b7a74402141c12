import { createBackend } from '../src/api/services/backend.js';
import { createNetwork } from '../src/api/services/network.js';
import { createBaseMap } from './browser/baseMap/BaseMap.js';
import { DateTimeField } from './browser/DateTimeField.js';
import { browserFiles } from './browser/files.js';
import { browserLocation } from './browser/location.js';
import { fetchUnlessOffline, withOfflineSwitch } from './browser/network.js';
import { browserNotifications, browserSharing } from './browser/notifications.js';
import { pageSettings } from './browser/pageSettings.js';
import { createBrowserStorage } from './browser/storage.js';
import { setSwitches } from './browser/switches.js';

export const createBrowserServices = () => ({
  backend: createBackend({ baseUrl: window.location.origin, fetch: fetchUnlessOffline }),
  storage: createBrowserStorage(pageSettings.storageName),
  location: browserLocation,
  network: withOfflineSwitch(createNetwork()),
  BaseMap: createBaseMap({ tilesUrl: pageSettings.tilesUrl }),
  DateTimeField,
  files: browserFiles,
  notifications: browserNotifications,
  sharing: browserSharing,
  // The dev panel stands in for the phone's Settings.
  openSettings: async () => setSwitches({ settingsAsked: true }),
});
