import { DefaultTheme, Stack, ThemeProvider, usePathname } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentToast, useToast } from '../api/device/toasts.js';
import { SHEET_ROUTES } from '../api/screens/navigation.js';
import { useDiscardNotice } from '../api/screens/reports.js';
import { DiscardNotice } from '../components/reports/DiscardNotice.js';
import { Crash } from '../components/ui/Crash.js';
import { DoubleTapShield } from '../components/ui/DoubleTapShield.js';
import { useTheme } from '../components/ui/theme.js';
import { Toast } from '../components/ui/Toast.js';

export const ErrorBoundary = Crash;

const SHEET = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

function CurrentDiscardNotice() {
  const notice = useDiscardNotice();
  return notice && <DiscardNotice {...notice} />;
}

function CurrentToast() {
  const toast = useCurrentToast();
  const { dismiss } = useToast();
  return toast && <Toast toast={toast} onDone={dismiss} />;
}

const NewScreenShield = () => <DoubleTapShield key={usePathname()} />;

export default function RootLayout() {
  const { isDark, background } = useTheme();
  useEffect(() => hideSplashScreen(), []);
  return (
    <ThemeProvider value={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }}>
      <StatusBar style="auto" />
      {/* A sheet that a link opened has no screen behind it. */}
      <View style={[StyleSheet.absoluteFill, { backgroundColor: background }]} />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {/* iOS would swipe back from anywhere, and steal the chart's crosshair. */}
        <Stack.Screen name="gauge/[siteId]" options={{ fullScreenGestureEnabled: false }} />
        {SHEET_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={SHEET} />
        ))}
      </Stack>
      <NewScreenShield />
      <CurrentDiscardNotice />
      <CurrentToast />
    </ThemeProvider>
  );
}
