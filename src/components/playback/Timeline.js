import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { daysOfWeek, formatStepTime, LAST_STEP } from '../../../rules/map/week.js';
import { Text } from '../ui/Text.js';
import { makeStyles } from '../ui/theme.js';

const THUMB = 22;
const TRACK = 6;
// A shorter piece of a day has no room for its name.
const NAMED_FROM_STEPS = 12;

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS_BY_COMMAND = {
  increment: 3,
  decrement: -3,
  ArrowRight: 1,
  ArrowLeft: -1,
  PageUp: 24,
  PageDown: -24,
  End: LAST_STEP,
  Home: -LAST_STEP,
};

const useStyles = makeStyles((theme) => ({
  slider: { minHeight: 48, paddingTop: 14, paddingHorizontal: THUMB / 2, userSelect: 'none' },
  track: { height: TRACK, borderRadius: TRACK / 2, overflow: 'hidden', backgroundColor: theme.line },
  played: { willChange: 'transform', height: TRACK, backgroundColor: theme.accent },
  thumb: {
    willChange: 'transform',
    position: 'absolute',
    left: -THUMB / 2,
    top: (TRACK - THUMB) / 2,
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
    backgroundColor: theme.accent,
  },
  days: { flexDirection: 'row', marginTop: 9 },
  day: { flexBasis: 0, minWidth: 0 },
  midnight: { borderLeftWidth: 1, borderColor: theme.line },
  dayName: { marginHorizontal: -12 },
}));

const DayMarks = memo(function DayMarks({ start }) {
  const styles = useStyles();
  return (
    <View style={styles.days}>
      {daysOfWeek(start).map(({ name, firstStep, steps }) => (
        <View key={firstStep} style={[styles.day, firstStep > 0 && styles.midnight, { flexGrow: steps }]}>
          <Text variant="tiny" color="muted" center maxFontSizeMultiplier={1.3} style={styles.dayName}>
            {steps >= NAMED_FROM_STEPS ? name : ''}
          </Text>
        </View>
      ))}
    </View>
  );
});

/** The week's slider, for a finger, a screen reader or a keyboard. */
export function Timeline({ player, start }) {
  const styles = useStyles();
  const { step, seek } = useStore(player);
  const [length, setLength] = useState(0);
  const enabled = start !== null;

  const obey = (command) => enabled && command in STEPS_BY_COMMAND && seek(step + STEPS_BY_COMMAND[command]);

  const drag = useMemo(() => {
    const follow = ({ x }) => seek(((x - THUMB / 2) / length) * LAST_STEP);
    return Gesture.Pan()
      .withTestId('timeline')
      .enabled(enabled && length > 0)
      .minDistance(0)
      .runOnJS(true)
      .onBegin(follow)
      .onUpdate(follow);
  }, [enabled, length, seek]);

  const played = (length * step) / LAST_STEP;
  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        tabIndex={0}
        role="slider"
        aria-label="Time in the past week"
        aria-disabled={!enabled}
        aria-valuemin={0}
        aria-valuemax={LAST_STEP}
        aria-valuenow={step}
        aria-valuetext={enabled ? formatStepTime(start, step) : undefined}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => obey(nativeEvent.actionName)}
        onKeyDown={({ nativeEvent }) => obey(nativeEvent.key)}
        style={styles.slider}
      >
        <View onLayout={({ nativeEvent }) => setLength(nativeEvent.layout.width)}>
          <View style={styles.track}>
            {enabled && <View style={[styles.played, { transform: [{ translateX: played - length }] }]} />}
          </View>
          {enabled && <DayMarks start={start} />}
          {enabled && <View style={[styles.thumb, { transform: [{ translateX: played }] }]} />}
        </View>
      </View>
    </GestureDetector>
  );
}
