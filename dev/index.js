// The browser entry: the same Root as on a phone, with stand-ins for what a browser lacks.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '../src/Root.js';
import { routeBackButton } from './browser/backButton.js';
import { Shell } from './browser/panel/Shell.js';
import { followOtherFrames } from './browser/switches.js';
import { createBrowserServices } from './services.js';

const services = createBrowserServices();

function BrowserApp() {
  return (
    <Shell>
      <Root services={services} />
    </Shell>
  );
}

followOtherFrames();
routeBackButton();
registerRootComponent(BrowserApp);
