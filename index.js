import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createPhoneServices } from './src/api/services/phone/index.js';
import { Root } from './src/Root.js';

// The root layout hides the splash screen, once fonts and saved data are in.
preventAutoHideAsync();

const services = createPhoneServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL });

function PhoneApp() {
  return <Root services={services} />;
}

registerRootComponent(PhoneApp);
