import { View } from 'react-native';
import { placePosition } from '../../../../rules/map/position.js';
import { Icon } from '../../ui/Icon.js';
import { makeStyles } from '../../ui/theme.js';
import { discAt } from './discAt.js';

const RADIUS = 10;
const SMALLEST_GLOW = 20;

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
export function Position({ fix, view }) {
  const styles = useStyles();
  const position = placePosition(fix, view);
  if (!position) return null;
  return (
    <>
      <View style={[styles.glow, discAt(position, Math.max(SMALLEST_GLOW, position.accuracyRadius))]} />
      <View testID="user-position" style={[styles.dot, discAt(position, RADIUS)]}>
        <Icon name="person" size={10} color="card" />
      </View>
    </>
  );
}
