import { View } from 'react-native';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { makeStyles } from './theme.js';
import { useSpokenOnIos } from './useSpokenOnIos.js';

const useStyles = makeStyles((theme) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 12,
    backgroundColor: theme.noticeGround,
  },
  message: { flex: 1 },
}));

/** A line that the user should not miss. A child is its action. */
export function Notice({ message, icon = 'alert-circle-outline', style, children }) {
  const styles = useStyles();
  useSpokenOnIos(message);
  return (
    <View role="alert" aria-live="polite" style={[styles.notice, style]}>
      <Icon name={icon} size={18} color="notice" />
      <Text variant="label" color="notice" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}
