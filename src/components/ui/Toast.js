import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { makeStyles, MARGIN, RADIUS } from './theme.js';

const SHORTEST_MS = 3500;
const MS_PER_CHARACTER = 70;

const useStyles = makeStyles((theme) => ({
  place: { position: 'absolute', left: MARGIN, right: MARGIN, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    gap: 8,
    paddingHorizontal: MARGIN,
    paddingVertical: 12,
    borderRadius: RADIUS.control,
    backgroundColor: theme.ink,
    boxShadow: theme.shadow,
  },
  message: { flexShrink: 1 },
}));

// iOS presents a sheet above the app's whole view, where it would hide the toast.
function AboveSheets({ children }) {
  if (Platform.OS !== 'ios') return children;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}

/** At the top, where it hides neither what was just saved nor the buttons under the thumb. */
export function Toast({ toast, onDone }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onDone, Math.max(SHORTEST_MS, toast.message.length * MS_PER_CHARACTER));
    return () => clearTimeout(timer);
  }, [toast, onDone]);

  return (
    <AboveSheets key={toast.message}>
      <View style={[styles.place, { top: insets.top + 8 }]}>
        <View role="status" style={styles.toast}>
          <Icon name={toast.tone === 'success' ? 'checkmark-circle' : 'alert-circle'} color="background" />
          <Text variant="strong" color="background" style={styles.message}>
            {toast.message}
          </Text>
        </View>
      </View>
    </AboveSheets>
  );
}
