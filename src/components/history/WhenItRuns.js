import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MONTH_NAMES } from '../../../rules/history/days.js';
import { monthsOf, monthWords, yearsOfRecord } from '../../../rules/history/seasons.js';
import { useWidth } from '../chart/useWidth.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';
import { makeStyles, MARGIN } from '../ui/theme.js';

const BARS_HEIGHT = 72;

const useStyles = makeStyles((theme) => ({
  card: { paddingVertical: 12 },
  months: { flexDirection: 'row', paddingTop: 12 },
  month: { flex: 1, gap: 4, paddingHorizontal: 2, pointerEvents: 'none' },
  lane: { height: BARS_HEIGHT, justifyContent: 'flex-end' },
  bar: { minHeight: 2, borderRadius: 4, backgroundColor: theme.river },
  chosen: { backgroundColor: theme.accent },
}));

/** One control for all twelve, since a bar is narrower than a thumb. `sizes` run from 0 to 1. */
function MonthBars({ sizes, chosen, spoken, onChoose }) {
  const styles = useStyles();
  const [width, onLayout] = useWidth(4 * MARGIN);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => onChoose(Math.min(Math.max(Math.floor((12 * x) / width), 0), 11)));
  const step = (by = 0) => onChoose((chosen + by + 12) % 12);
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label="Month"
        aria-valuemin={1}
        aria-valuemax={12}
        aria-valuenow={chosen + 1}
        aria-valuetext={spoken}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
        onKeyDown={({ key }) => step({ ArrowRight: 1, ArrowLeft: -1 }[key])}
        onLayout={onLayout}
        style={styles.months}
      >
        {MONTH_NAMES.map((name, month) => (
          <View key={name} style={styles.month}>
            <View style={styles.lane}>
              <View
                style={[
                  styles.bar,
                  month === chosen && styles.chosen,
                  { height: sizes[month] * BARS_HEIGHT },
                ]}
              />
            </View>
            <Text
              variant="tiny"
              color={month === chosen ? 'ink' : 'muted'}
              center
              maxFontSizeMultiplier={1.4}
            >
              {name[0]}
            </Text>
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

/** For each month, how often the river is in my range, or else its usual flow. */
export function WhenItRuns({ history, range, units, now }) {
  const styles = useStyles();
  const [chosen, setChosen] = useState(new Date(now).getMonth());
  const months = useMemo(() => monthsOf(history, range, units), [history, range, units]);
  const values = months.map((month) => Math.max(month?.shares?.within ?? month?.median ?? 0, 0));
  const full = range?.param === 'flow' ? 1 : Math.max(...values) || 1;
  const { title, detail } = monthWords(months, chosen, range, units);
  return (
    <Section testID="when-it-runs" title="When it runs" aside={`daily means, ${yearsOfRecord(history)}`}>
      <View style={styles.card}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
        <MonthBars
          sizes={values.map((value) => value / full)}
          chosen={chosen}
          spoken={title}
          onChoose={setChosen}
        />
      </View>
    </Section>
  );
}
