import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState } from 'react';
import { createCore, loadCore, startCore } from './api/core.js';
import { CoreContext } from './api/services/context.js';
import { FONT_FILES } from './components/ui/fonts.js';
import { SystemTheme } from './components/ui/theme.js';

const routes = require.context('./app', true, /\.js$/);

// Nearly every first tap opens a gauge, so that screen's code is run once the map is up, and not at the tap.
const loadGaugeScreen = () => routes('./gauge/[siteId].js');
const FIRST_SCREEN_MS = 1500;

export function Root({ services }) {
  const [core] = useState(() => createCore(services));
  const [coreLoaded, setCoreLoaded] = useState(false);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);

  useEffect(() => {
    const started = loadCore(core).then(() => {
      setCoreLoaded(true);
      return startCore(core);
    });
    return () => void started.then((stop) => stop());
  }, [core]);

  useEffect(() => {
    const timer = setTimeout(loadGaugeScreen, FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!coreLoaded || !(fontsLoaded || fontError)) return null;
  return (
    <CoreContext value={core}>
      <QueryClientProvider client={core.queryClient}>
        <SystemTheme>
          <ExpoRoot context={routes} />
        </SystemTheme>
      </QueryClientProvider>
    </CoreContext>
  );
}
