import { ActivityIndicator } from 'react-native';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { makeStyles, RADIUS, useTheme } from './theme.js';
import { Touchable } from './Touchable.js';

const LOOKS = {
  primary: { ground: 'accent', color: 'onAccent' },
  soft: { ground: 'soft', color: 'accent' },
  plain: { color: 'accent' },
  danger: { ground: 'noticeGround', color: 'notice' },
  muted: { ground: 'line', color: 'muted' },
};

const useStyles = makeStyles(() => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  round: { minHeight: 44, paddingHorizontal: 16, borderRadius: RADIUS.round },
  title: { flexShrink: 1, fontSize: 16 },
}));

/** `variant` is primary, soft, plain, danger or muted (looks unavailable, but still answers). */
export function Button({ title, icon, variant = 'primary', round, busy, disabled, style, ...props }) {
  const theme = useTheme();
  const styles = useStyles();
  const { ground, color } = LOOKS[disabled ? 'muted' : variant];
  return (
    <Touchable
      label={title}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, round && styles.round, { backgroundColor: theme[ground] }, style]}
      {...props}
    >
      {busy && <ActivityIndicator color={theme[color]} aria-hidden />}
      {icon && !busy && <Icon name={icon} color={color} />}
      <Text variant="strong" color={color} center style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}
