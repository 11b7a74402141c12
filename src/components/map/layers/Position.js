import { View } from 'react-native';
import { Icon } from '../../ui/Icon.js';
import { makeStyles } from '../../ui/theme.js';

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

/** The style of a round View centered on a screen point. */
const discAt = ({ x, y }, radius) => ({
  position: 'absolute',
  left: x - radius,
  top: y - radius,
  width: 2 * radius,
  height: 2 * radius,
  borderRadius: radius,
});

/** The user, as a figure: the customary blue dot would pass for a gauge running high. */
export function Position({ position, gaugeRadius }) {
  const styles = useStyles();
  // Wider than a gauge, so that it shows from beneath one.
  const radius = gaugeRadius + 5;
  return (
    <>
      <View style={[styles.glow, discAt(position, Math.max(1.7 * radius, position.accuracyRadius))]} />
      <View testID="user-position" style={[styles.dot, discAt(position, radius)]}>
        <Icon name="person" size={radius} color="card" />
      </View>
    </>
  );
}
