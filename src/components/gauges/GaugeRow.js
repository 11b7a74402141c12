import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ageWords, conditionOf, headlineOf, readAtOf } from '../../../rules/gauges/condition.js';
import { displayName, placeTitle } from '../../../rules/gauges/names/index.js';
import { formatReading } from '../../../rules/gauges/readingWords.js';
import { judgeGauge } from '../../../rules/judgment/index.js';
import { formatDistance } from '../../../rules/units.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { ClassDot } from './ClassDot.js';
import { JudgmentLine } from './JudgmentLine.js';
import { Measure } from './Measure.js';
import { TrendArrow } from './TrendMark.js';

const NO_FACTS = [];
// Large text leaves no room for a name beside its reading, which then goes beneath.
const SIDE_BY_SIDE_FROM_WIDTH = 270;
const ACTION_WIDTH = 52;
// On a narrower phone the facts would leave nothing of the place.
const INLINE_FROM_WIDTH = 350;
const DOT_COLUMN = 20;
const NAME_HEIGHT = 21;

const styles = StyleSheet.create({
  withAction: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  row: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
  dot: { width: DOT_COLUMN, minHeight: 24, justifyContent: 'center' },
  lines: { flex: 1 },
  pair: { flexDirection: 'row', alignItems: 'flex-start', columnGap: 8 },
  wide: { flex: 1 },
  narrow: { maxWidth: '55%' },
  together: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 24 },
  beneath: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  inline: { flexDirection: 'row' },
  shrinks: { flexShrink: 1 },
  fixed: { flexShrink: 0, maxWidth: '100%' },
  besideChild: { marginTop: 3 },
});

/** One line of a row: `end` goes to the right of the children. */
function Pair({ end, children }) {
  return (
    <View style={styles.pair}>
      <View style={styles.wide}>{children}</View>
      {Boolean(end) && <View style={styles.narrow}>{end}</View>}
    </View>
  );
}

function Figure({ headline, condition, units }) {
  return (
    <View style={styles.together}>
      <TrendArrow condition={condition} size={16} />
      <Measure
        {...headline}
        units={units}
        color={condition.freshness === 'old' ? 'muted' : 'ink'}
        style={styles.shrinks}
      />
    </View>
  );
}

/** Where the gauge is, and `facts` such as its age: on one line if `inline`, where the place gives way. */
function Whereabouts({ place, facts, isFresh, inline, placeLines }) {
  return (
    <View style={inline && styles.inline}>
      {Boolean(place) && (
        <Text variant="caption" color="muted" numberOfLines={placeLines} style={styles.shrinks}>
          {inline ? place.replace(/, [A-Z]{2}$/, '') : place}
        </Text>
      )}
      <Text variant="caption" color={isFresh ? 'muted' : 'notice'} style={styles.fixed}>
        {(inline && place ? ' · ' : '') + facts.join(' · ')}
      </Text>
    </View>
  );
}

/**
 * A gauge in any list. It is judged alone unless it is given a `judgment`. `meters` is its distance, `title`
 * replaces the river's name, and `facts` follow its age. `badge` goes after the name, with `badgeLabel` as its
 * spoken words, and `action` at the far end. A child, such as a sparkline, goes beside the judgment, and makes
 * room by putting the place and the facts on one line. `only` shows just the 'river' or the 'place' of its name.
 */
export const GaugeRow = memo(function GaugeRow({
  gauge,
  units,
  now,
  judgment = judgeGauge({ gauge, units, now }),
  meters = null,
  title,
  only,
  facts = NO_FACTS,
  badge,
  badgeLabel,
  action,
  onPress,
  children,
}) {
  const { width, fontScale } = useWindowDimensions();
  const stacked = (width - (action ? ACTION_WIDTH : 0)) / fontScale < SIDE_BY_SIDE_FROM_WIDTH;
  const { river, place } = displayName(gauge.name);
  const condition = conditionOf(gauge, now);
  const headline = headlineOf(gauge);
  const allFacts = [
    meters !== null && formatDistance(meters, units),
    ageWords(readAtOf(gauge), now),
    ...facts,
  ].filter(Boolean);
  const spoken = new Set([
    title ?? river,
    place,
    headline && formatReading(headline, units),
    condition.word,
    condition.trendWord,
    judgment.short,
    badgeLabel,
    ...allFacts,
  ]);

  const figure = headline && <Figure headline={headline} condition={condition} units={units} />;
  const word = (
    <Text variant="caption" color="muted">
      {condition.word}
    </Text>
  );

  // A stacked row can be taller than the screen has room for, so its danger goes before its whereabouts.
  const verdict = Boolean(judgment.short || children) && (
    <Pair end={!stacked && children}>
      <JudgmentLine judgment={judgment} style={children && styles.besideChild} />
    </Pair>
  );

  const row = (
    <Touchable
      label={[...spoken].filter(Boolean).join(', ')}
      onPress={() => onPress(gauge)}
      style={styles.row}
    >
      <View style={[styles.dot, { height: NAME_HEIGHT * Math.min(fontScale, 2) }]}>
        <ClassDot condition={condition} />
      </View>
      <View style={styles.lines}>
        <Pair end={!stacked && figure}>
          <View style={styles.together}>
            <Text variant="strong" numberOfLines={3} style={styles.shrinks}>
              {only === 'place' ? placeTitle(gauge.name) : (title ?? river)}
            </Text>
            {badge}
          </View>
        </Pair>
        {stacked && (
          <View style={styles.beneath}>
            {figure}
            {word}
            {children}
          </View>
        )}
        {stacked && verdict}
        <Pair end={!stacked && word}>
          <Whereabouts
            place={only ? '' : place}
            facts={allFacts}
            isFresh={condition.freshness === 'fresh'}
            inline={children !== undefined && width / fontScale >= INLINE_FROM_WIDTH}
            placeLines={stacked ? 3 : 1}
          />
        </Pair>
        {!stacked && verdict}
      </View>
    </Touchable>
  );
  if (!action) return row;
  return (
    <View style={styles.withAction}>
      {row}
      {action}
    </View>
  );
});
