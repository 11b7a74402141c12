import { View } from 'react-native';
import { Icon } from '../../ui/Icon.js';
import { makeStyles } from '../../ui/theme.js';
import { discAt } from './discAt.js';

// Wider than a gauge, so that it shows from beneath one.
const RADIUS = 13;
const SMALLEST_GLOW = 22;

const useStyles = makeStyles((theme) => ({
  glow: { backgroundColor: theme.ink, opacity: 0.14 },
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: theme.card,
    backgroundColor: theme.ink,
  },
}));

/** The user, as a figure: the customary blue dot would pass for a gauge running high. */
export function Position({ position }) {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.glow, discAt(position, Math.max(SMALLEST_GLOW, position.accuracyRadius))]} />
      <View testID="user-position" style={[styles.dot, discAt(position, RADIUS)]}>
        <Icon name="person" size={13} color="card" />
      </View>
    </>
  );
}
