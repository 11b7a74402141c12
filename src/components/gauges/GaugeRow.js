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
const DOT_COLUMN = 20;

const styles = StyleSheet.create({
  withAction: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  row: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
  main: { flexDirection: 'row' },
  dot: { width: DOT_COLUMN, height: 24, justifyContent: 'center' },
  columns: { flex: 1, flexDirection: 'row', columnGap: 8 },
  stacked: { flexDirection: 'column' },
  names: { flexGrow: 1, flexShrink: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 5, minHeight: 24 },
  inline: { flexDirection: 'row' },
  shrinks: { flexShrink: 1 },
  fixed: { flexShrink: 0, maxWidth: '100%' },
  reading: { alignItems: 'flex-end', maxWidth: '50%' },
  word: { textAlign: 'right' },
  number: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  foot: { flexDirection: 'row', alignItems: 'center', gap: 8, marginLeft: DOT_COLUMN },
  judgment: { flex: 1 },
});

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

  const row = (
    <Touchable
      label={[...spoken].filter(Boolean).join(', ')}
      onPress={() => onPress(gauge)}
      style={styles.row}
    >
      <View style={styles.main}>
        <View style={styles.dot}>
          <ClassDot condition={condition} />
        </View>
        <View style={[styles.columns, stacked && styles.stacked]}>
          <View style={styles.names}>
            <View style={styles.title}>
              <Text variant="strong" numberOfLines={2} style={styles.shrinks}>
                {only === 'place' ? placeTitle(gauge.name) : (title ?? river)}
              </Text>
              {badge}
            </View>
            <Whereabouts
              place={only ? '' : place}
              facts={allFacts}
              isFresh={condition.freshness === 'fresh'}
              inline={children !== undefined && !stacked}
              placeLines={stacked ? 3 : 1}
            />
          </View>
          <View style={!stacked && styles.reading}>
            <View style={styles.number}>
              <TrendArrow condition={condition} size={16} />
              {headline && (
                <Measure
                  {...headline}
                  units={units}
                  color={condition.freshness === 'old' ? 'muted' : 'ink'}
                />
              )}
            </View>
            <Text variant="caption" color="muted" style={!stacked && styles.word}>
              {condition.word}
            </Text>
          </View>
        </View>
      </View>
      {Boolean(judgment.short || children) && (
        <View style={styles.foot}>
          <View style={styles.judgment}>
            <JudgmentLine judgment={judgment} />
          </View>
          {children}
        </View>
      )}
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
