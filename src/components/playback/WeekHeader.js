import { View } from 'react-native';
import { useStore } from 'zustand';
import { formatStepTime, MAX_PLAYED_GAUGES } from '../../../rules/map/week.js';
import { STATE_BY_CODE } from '../../../rules/states.js';
import { formatNumber } from '../../../rules/units.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { makeStyles } from '../ui/theme.js';

const useStyles = makeStyles((theme) => ({
  card: { gap: 2, paddingVertical: 12 },
  // On a layer of its own, or a browser repaints the card's shadow at every step.
  title: { willChange: 'transform', fontSize: 22, lineHeight: 28 },
  advice: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
  loading: { gap: 6, marginTop: 4 },
  track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: theme.line },
  done: { height: 4, backgroundColor: theme.accent },
}));

const nameStates = (codes) =>
  codes.length > 2
    ? `${codes.length} states`
    : codes.map((code) => STATE_BY_CODE.get(code).name).join(' and ');

function titleOf({ week, tooMany, empty }, step) {
  if (week) return formatStepTime(week.start, step);
  if (tooMany) return 'Zoom in to play back';
  return empty ? 'No gauges in view' : 'The past seven days';
}

function Title({ playback, player }) {
  const title = useStore(player, ({ step }) => titleOf(playback, step));
  return (
    <Text variant="title" tabular testID="week-moment" style={useStyles().title}>
      {title}
    </Text>
  );
}

function Advice({ message, color = 'muted', action }) {
  const styles = useStyles();
  return (
    <View style={styles.advice}>
      <Text variant="caption" color={color} style={styles.words}>
        {message}
      </Text>
      {action && <Button round variant="soft" {...action} />}
    </View>
  );
}

function Loading({ states, progress }) {
  const styles = useStyles();
  const label = `Loading ${nameStates(states)}`;
  const percent = Math.round(progress * 100);
  return (
    <View accessible role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.loading}>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <Text variant="caption" color="muted" tabular>{`${label} · ${percent}%`}</Text>
    </View>
  );
}

/** The moment being shown, or why there is none. */
export function WeekHeader({ playback, player, onZoomIn }) {
  const styles = useStyles();
  const { tooMany, empty, partial, loading, failed, progress, retry } = playback;
  return (
    <Card floating style={styles.card}>
      <Text variant="caption" color="muted">
        Week in Review
      </Text>
      <Title playback={playback} player={player} />
      {tooMany && (
        <Advice
          message={`More than ${formatNumber(MAX_PLAYED_GAUGES)} gauges are in view.`}
          action={{ title: 'Zoom in', onPress: onZoomIn }}
        />
      )}
      {empty && <Advice message="Zoom out or move the map to find a gauge." />}
      {partial && <Advice color="notice" message="Some of this week is missing, and shows as gray." />}
      {loading.length > 0 && <Loading states={loading} progress={progress} />}
      {failed.length > 0 && (
        <Advice
          color="notice"
          message={`Couldn’t load the week for ${nameStates(failed)}.`}
          action={{ title: 'Retry', onPress: retry }}
        />
      )}
    </Card>
  );
}
