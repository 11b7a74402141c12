import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Legend } from '../map/Legend.js';
import { MarkerSample } from '../map/MarkerSample.js';
import { Card } from '../ui/Card.js';
import { IconButton } from '../ui/IconButton.js';
import { Segmented } from '../ui/Segmented.js';
import { Text } from '../ui/Text.js';
import { useTheme } from '../ui/theme.js';
import { Timeline } from './Timeline.js';

const SPEEDS = [1, 4, 16].map((value) => ({ value, title: `${value}×` }));
const MARKS = [
  { word: 'Rising', radius: 4, ringed: true },
  { word: 'Peak', radius: 9 },
];

const styles = StyleSheet.create({
  card: { paddingHorizontal: 10, paddingTop: 4, paddingBottom: 12 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: 8,
    paddingHorizontal: 2,
  },
  play: { width: 48, height: 48 },
  mark: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  speeds: { alignSelf: 'center' },
});

/** The legend, timeline, play button and speeds. `start` is the first step's time, or null with no week. */
export function PlayerControls({ player, start }) {
  const theme = useTheme();
  const playing = useStore(player, (state) => state.playing);
  const speed = useStore(player, (state) => state.stepsPerSecond);
  const { play, pause, setSpeed } = player.getState();
  const disabled = start === null && !playing;
  return (
    <Card floating style={styles.card}>
      <Legend topic="week" />
      <Timeline player={player} start={start} />
      <View style={styles.buttons}>
        <IconButton
          icon={playing ? 'pause' : 'play'}
          label={playing ? 'Pause' : 'Play'}
          color={disabled ? 'muted' : 'onAccent'}
          disabled={disabled}
          onPress={playing ? pause : play}
          style={[styles.play, { backgroundColor: disabled ? theme.line : theme.accent }]}
        />
        <View>
          {MARKS.map(({ word, ...sample }) => (
            <View key={word} style={styles.mark}>
              <MarkerSample name="high" {...sample} />
              <Text variant="caption" color="muted">
                {word}
              </Text>
            </View>
          ))}
        </View>
        <Segmented
          label="Hours per second"
          options={SPEEDS}
          value={speed}
          onChange={setSpeed}
          style={styles.speeds}
        />
      </View>
    </Card>
  );
}
