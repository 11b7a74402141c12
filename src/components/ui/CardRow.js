import { View } from 'react-native';
import { makeStyles, MARGIN, RADIUS } from './theme.js';

const useStyles = makeStyles((theme) => ({
  row: {
    paddingHorizontal: MARGIN,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  // FlashList overlooks a difference of one point between rows, and would leave a gap.
  last: {
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  rule: { height: 1, backgroundColor: theme.line },
}));

/** Row `index` of `count` that together look like one card, so that a recycling list can draw it. */
export function CardRow({ index, count, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {index > 0 && <View style={styles.rule} />}
      {children}
    </View>
  );
}
