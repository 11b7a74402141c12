import { ActivityIndicator, View } from 'react-native';
import { measuresOf, waterWords } from '../../../rules/logbook/text.js';
import { Measure } from '../gauges/Measure.js';
import { Text } from '../ui/Text.js';
import { makeStyles, RADIUS, useTheme } from '../ui/theme.js';

const TITLES = { flow: 'Flow at that time', height: 'Gage height' };

const WHY_EMPTY = {
  loading: 'Looking up the flow at that time…',
  offline: 'You’re offline. The flow at that time will be filled in later.',
  failed: 'The flow at that time couldn’t be loaded. It will be filled in later.',
  notYet: 'No reading within 2 hours of that time yet. If one arrives, it will be filled in.',
  none: 'This gauge has no reading within 2 hours of that time.',
};

const useStyles = makeStyles((theme) => ({
  snapshot: {
    minHeight: 64,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    backgroundColor: theme.soft,
  },
  fill: { flex: 1 },
  measure: { flexGrow: 1, maxWidth: '100%' },
  water: { width: '100%', paddingTop: 4 },
}));

export function Snapshot({ snapshot, status, keptDays, units }) {
  const theme = useTheme();
  const styles = useStyles();
  const water = waterWords(snapshot, units);
  return (
    <View testID="snapshot" aria-live="polite" style={styles.snapshot}>
      {status === 'loading' && <ActivityIndicator color={theme.accent} aria-hidden />}
      {status !== 'found' && (
        <Text variant="caption" color="muted" style={styles.fill}>
          {keptDays ? `This gauge’s source keeps readings for only ${keptDays} days.` : WHY_EMPTY[status]}
        </Text>
      )}
      {measuresOf(snapshot).map((measure) => (
        <View key={measure.param} style={styles.measure}>
          <Text variant="caption" color="muted">
            {snapshot.cfsIsDailyMean && measure.param === 'flow'
              ? 'Mean flow that day'
              : TITLES[measure.param]}
          </Text>
          <Measure {...measure} units={units} />
        </View>
      ))}
      {water.length > 0 && (
        <Text variant="caption" color="muted" style={styles.water}>
          Water: {water.join(' · ')}
        </Text>
      )}
    </View>
  );
}
