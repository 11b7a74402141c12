import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToast } from '../api/device/toasts.js';
import { SHEET_ROUTES } from '../api/screens/navigation.js';
import { usePushes } from '../api/screens/notifications.js';
import { useOutboxNotice } from '../api/screens/reports.js';
import { Crash } from '../components/ui/Crash.js';
import { DoubleTapShield } from '../components/ui/DoubleTapShield.js';
import { Messages } from '../components/ui/Messages.js';
import { useTheme } from '../components/ui/theme.js';

export const ErrorBoundary = Crash;

const SHEET = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

const CurrentMessages = ({ children }) => (
  <Messages {...useToast()} notice={useOutboxNotice()}>
    {children}
  </Messages>
);

export default function RootLayout() {
  const { isDark, background } = useTheme();
  useEffect(() => hideSplashScreen(), []);
  usePushes();
  return (
    <ThemeProvider value={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }}>
      <StatusBar style="auto" />
      {/* A sheet that a link opened has no screen behind it. */}
      <View style={[StyleSheet.absoluteFill, { backgroundColor: background }]} />
      <CurrentMessages>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          {/* iOS would swipe back from anywhere, and steal the chart's crosshair. */}
          <Stack.Screen name="gauge/[siteId]" options={{ fullScreenGestureEnabled: false }} />
          {SHEET_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} options={SHEET} />
          ))}
        </Stack>
      </CurrentMessages>
      <DoubleTapShield />
    </ThemeProvider>
  );
}
