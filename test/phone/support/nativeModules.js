// Stands in for the native halves that jest-expo leaves out. The libraries' JavaScript stays real.
import { NativeModules, Platform } from 'react-native';
import 'react-native-gesture-handler/jestSetup.js';

// Babel writes this into what it compiles. The router, which needs no compiling, reads it here.
Object.assign(process.env, { EXPO_OS: Platform.OS });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), getLinkingURL: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: {
      scheme: 'creekword',
      extra: {
        hasGoogleMapsKey: { ios: true, android: true },
        hasGoogleServices: true,
        eas: { projectId: 'project-1' },
      },
    },
  },
}));

// jest-expo makes a new module at each lookup, which no test could then reach, and it plays Expo Go, which takes no pushes.
const expoCore = jest.requireMock('expo-modules-core');
const { requireNativeModule } = expoCore;
const { pushDevice } = jest.requireActual('./pushDevice.js');
expoCore.requireNativeModule = (name) =>
  name === 'ExpoGo' ? null : (pushDevice.moduleNamed(name) ?? requireNativeModule(name));

// FlashList draws no row until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measuring = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measuring(600),
    measureFirstChildLayout: measuring(600),
    measureItemLayout: measuring(90),
  };
});

const dialog = () => ({ open: jest.fn(), dismiss: jest.fn() });

const MODULES = {
  RNMapsAirModule: {},
  ToastAndroid: { getConstants: () => ({}), show: jest.fn() },
  RNCDatePicker: dialog(),
  RNCTimePicker: dialog(),
  RNCMaterialDatePicker: dialog(),
  RNCMaterialTimePicker: dialog(),
  RNCNetInfo: {
    getCurrentState: async () => ({ type: 'cellular', isConnected: true }),
    configure() {},
    addListener() {},
    removeListeners() {},
  },
};

for (const [name, value] of Object.entries(MODULES)) Object.defineProperty(NativeModules, name, { value });
