import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createCore, loadCore, startCore } from './api/core.js';
import { CoreContext } from './api/services/context.js';
import { FONT_FILES } from './components/ui/fonts.js';
import { SystemTheme } from './components/ui/theme.js';

const routes = require.context('./app', true, /\.js$/);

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

  if (!coreLoaded || !(fontsLoaded || fontError)) return null;
  return (
    <CoreContext value={core}>
      <QueryClientProvider client={core.queryClient}>
        <SystemTheme>
          <GestureHandlerRootView>
            <ExpoRoot context={routes} />
          </GestureHandlerRootView>
        </SystemTheme>
      </QueryClientProvider>
    </CoreContext>
  );
}
