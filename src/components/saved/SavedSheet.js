import { View } from 'react-native';
import { countOf } from '../../../rules/logbook/text.js';
import { cellsOfArea, tilesOfArea } from '../../../rules/saved/areas.js';
import { formatBytes } from '../../../rules/saved/parts.js';
import { formatAge } from '../../../rules/timeText.js';
import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';
import { ModalSheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';
import { makeStyles, RADIUS } from '../ui/theme.js';

const NOTES = {
  area: 'Saved readings don’t update by themselves. Refresh this area in Settings before you set out.',
  spot: 'It is refreshed whenever Creekword is open with signal. Removing it also takes it out of Favorites.',
};

const useStyles = makeStyles((theme) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: RADIUS.round, backgroundColor: theme.line },
  bar: { height: 8, backgroundColor: theme.accent },
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
}));

const percentOf = ({ done, total }) => Math.floor((100 * done) / total);

/** "Saved 2 h ago · 1.2 MB" */
export function savedWords({ progress, savedAt, bytes }, now) {
  if (progress) return `Saving… ${percentOf(progress)}%`;
  return savedAt === null ? 'Nothing is saved' : `Saved ${formatAge(savedAt, now)} · ${formatBytes(bytes)}`;
}

function Progress({ progress }) {
  const styles = useStyles();
  const percent = percentOf(progress);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Saving"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

function Actions({ buttons }) {
  const styles = useStyles();
  return (
    <View style={styles.actions}>
      {buttons.map((button) => (
        <Button key={button.title} {...button} style={styles.action} />
      ))}
    </View>
  );
}

/** A saved thing as a ModalSheet's props. `whenWhole` are its buttons once nothing is missing. */
function savedSheet({ thing, now, whenWhole, onClose }) {
  const { name, progress, missing, failure } = thing;
  const remove = { title: 'Remove', variant: 'danger', onPress: () => thing.remove().then(onClose) };
  const save = { title: missing ? 'Save the rest' : 'Refresh', onPress: thing.save };
  const atRest = (!missing && !failure && whenWhole) || [remove, save];
  const problems = [failure, missing && `Missing ${missing}.`].filter(Boolean).join(' ');
  return {
    onClose,
    footer: (
      <Actions buttons={progress ? [{ title: 'Stop', variant: 'soft', onPress: thing.stop }] : atRest} />
    ),
    children: (
      <>
        <View>
          <Text variant="strong">{name}</Text>
          <Text color="muted" tabular>
            {savedWords(thing, now)}
          </Text>
        </View>
        {progress && <Progress progress={progress} />}
        {!progress && problems !== '' && <Notice message={problems} />}
        <Text variant="caption" color="muted">
          {progress ? 'Keep Creekword open until this is done.' : NOTES[thing.kind]}
        </Text>
      </>
    ),
  };
}

/** One saved area or spot, with what can be done to it. */
export function SavedSheet(props) {
  return <ModalSheet title={`Saved ${props.thing.kind}`} {...savedSheet(props)} />;
}

function refusalWords({ refusal, bytes, roomBytes }) {
  if (refusal === 'offline') return 'Saving an area needs signal.';
  if (refusal === 'empty') return 'This area has no gauge and no river map.';
  if (refusal === 'noGauges') return 'The list of gauges hasn’t loaded yet.';
  const room = `there is room for ${formatBytes(roomBytes)}`;
  const size =
    bytes === null
      ? `This area is far too large: ${room}`
      : `This area is too large: it needs about ${formatBytes(bytes)}, and ${room}`;
  return `${size}. Zoom in, or remove a saved area in Settings.`;
}

function contentWords(area) {
  const gauges =
    area.siteIds.length === 0
      ? 'Its rivers. It has no gauge.'
      : `Its rivers, and the charts, outlooks and flood alerts of ${countOf(area.siteIds.length, 'gauge')}.`;
  if (cellsOfArea(area).length > 0) return `${gauges} Alerts and rain for every creek.`;
  return tilesOfArea(area).length > 0 ? `${gauges} Zoom in to save alerts and rain for creeks too.` : gauges;
}

/** Offers to save the Map's view, and then shows how that goes. `offer` comes from `useAreaOffer`. */
export function SaveAreaSheet({ offer, now, onClose }) {
  const { thing, area, bytes, refusal, save } = offer;
  if (thing) {
    const whenWhole = [{ title: 'Done', onPress: onClose }];
    const title = thing.progress
      ? 'Saving this area'
      : thing.missing || thing.failure
        ? 'Not fully saved'
        : 'Area saved';
    return <ModalSheet title={title} {...savedSheet({ thing, now, whenWhole, onClose })} />;
  }
  const footer = <Button title="Save" disabled={refusal !== null} onPress={save} />;
  return (
    <ModalSheet title="Save this area" footer={footer} onClose={onClose}>
      {refusal ? (
        <Notice message={refusalWords(offer)} />
      ) : (
        <>
          <View>
            <Text variant="strong">{area.name}</Text>
            <Text color="muted">About {formatBytes(bytes)}</Text>
          </View>
          <Text variant="caption" color="muted">
            For a trip with no signal. {contentWords(area)} The base map can’t be saved.
          </Text>
        </>
      )}
    </ModalSheet>
  );
}
