import { Pressable, StyleSheet } from 'react-native';
import { oncePerDoubleTap } from './DoubleTapShield.js';
import { TOUCH_TARGET } from './theme.js';

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
});

/** The base of all that can be tapped: large enough for a thumb, and it shows the press. */
export function Touchable({ label, role = 'button', style, onPress, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={oncePerDoubleTap(onPress)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}
