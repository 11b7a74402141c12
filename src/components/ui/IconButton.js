import { Icon } from './Icon.js';
import { makeStyles, RADIUS } from './theme.js';
import { Touchable } from './Touchable.js';

const useStyles = makeStyles((theme) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  floating: {
    width: 48,
    height: 48,
    backgroundColor: theme.card,
    borderWidth: 1,
    borderColor: theme.line,
    boxShadow: theme.shadow,
  },
}));

/** `label` is its spoken name. A `floating` one lies on the map. */
export function IconButton({ icon, label, color, size = 24, floating, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable label={label} style={[styles.button, floating && styles.floating, style]} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}
