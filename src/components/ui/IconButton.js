import { StyleSheet } from 'react-native';
import { Icon } from './Icon.js';
import { RADIUS } from './theme.js';
import { Touchable } from './Touchable.js';

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});

/** `label` is its spoken name. */
export function IconButton({ icon, label, color, size = 24, style, ...props }) {
  return (
    <Touchable label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}
