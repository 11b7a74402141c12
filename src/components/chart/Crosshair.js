import { View } from 'react-native';
import { Text } from '../ui/Text.js';
import { makeStyles } from '../ui/theme.js';
import { LARGEST_TEXT } from './PlotLabels.js';

const DOT = 12;

const useStyles = makeStyles((theme) => ({
  plot: { position: 'absolute' },
  rule: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: theme.ink },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    borderWidth: 2,
    borderColor: theme.card,
    backgroundColor: theme.accent,
  },
  lane: { position: 'absolute', left: 0, right: 0 },
  spacer: { flexShrink: 1 },
  bubble: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: 9, backgroundColor: theme.ink },
}));

/** Marks one point of a plot. Its bubble takes the roomier side, stays inside the plot and keeps clear of the dot. */
export function Crosshair({ x, y, plot, title, detail }) {
  const styles = useStyles();
  const onTheLeft = x > plot.width / 2;
  const nearTheMiddle = Math.abs(x - plot.width / 2) < plot.width / 10;
  const end = nearTheMiddle && y < plot.height / 3 ? { bottom: 4 } : { top: -plot.top };
  return (
    <View style={[styles.plot, plot]}>
      <View style={[styles.rule, { left: x - 0.5 }]} />
      <View style={[styles.dot, { left: x - DOT / 2, top: y - DOT / 2 }]} />
      <View style={[styles.lane, end, { flexDirection: onTheLeft ? 'row-reverse' : 'row' }]}>
        <View style={[styles.spacer, { width: (onTheLeft ? plot.width - x : x) + 8 }]} />
        <View testID="crosshair" style={styles.bubble}>
          <Text variant="label" color="background" tabular maxFontSizeMultiplier={LARGEST_TEXT}>
            {title}
          </Text>
          <Text variant="tiny" color="background" tabular maxFontSizeMultiplier={LARGEST_TEXT}>
            {detail}
          </Text>
        </View>
      </View>
    </View>
  );
}
