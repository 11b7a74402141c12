import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import { createBackend } from '../backend.js';
import { deviceLocation } from '../location.js';
import { createNetwork } from '../network.js';
import { AndroidDateTimeField } from './AndroidDateTimeField.js';
import { BaseMap } from './BaseMap.js';
import { createFiles } from './files.js';
import { IosDateTimeField } from './IosDateTimeField.js';
import { createNotifications } from './notifications.js';
import { sharing } from './sharing.js';

export const createPhoneServices = ({ apiUrl = '' }) => ({
  backend: createBackend({ baseUrl: apiUrl.trim().replace(/\/+$/, '') }),
  storage: AsyncStorage,
  location: deviceLocation,
  network: createNetwork(),
  BaseMap,
  DateTimeField: Platform.select({ ios: IosDateTimeField, android: AndroidDateTimeField }),
  files: createFiles(),
  notifications: createNotifications(),
  sharing,
  openSettings: () => Linking.openSettings(),
});
