import { ActivityIndicator, ScrollView, useWindowDimensions, View } from 'react-native';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { makeStyles, RADIUS, useTheme } from './theme.js';

// With less room the icon would push the button out of sight.
const ICON_FROM_HEIGHT = 440;

const useStyles = makeStyles((theme) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
  badge: {
    width: 64,
    height: 64,
    marginBottom: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: theme.soft,
  },
  text: { maxWidth: 300 },
  action: { minWidth: 160, marginTop: 12, paddingHorizontal: 20 },
}));

/** A loading (no `icon`), empty or failed state. `action` is the props of a Button for what to do next. */
export function StateView({ icon, title, message, action, style }) {
  const theme = useTheme();
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const hasBadge = !icon || height / fontScale >= ICON_FROM_HEIGHT;
  return (
    // With large text, its button can lie below the fold.
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={style}
      contentContainerStyle={styles.state}
    >
      {hasBadge && (
        <View style={styles.badge}>
          {icon ? (
            <Icon name={icon} size={30} color="accent" />
          ) : (
            <ActivityIndicator color={theme.accent} aria-label="Loading" />
          )}
        </View>
      )}
      {title && (
        <Text variant="heading" center style={styles.text}>
          {title}
        </Text>
      )}
      {message && (
        <Text color="muted" center style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}
