import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ageWords, conditionOf, headlineOf, readAtOf } from '../../../rules/gauges/condition.js';
import { displayName } from '../../../rules/gauges/names/index.js';
import { formatDistance, formatMeasure } from '../../../rules/units.js';
import { Tag } from '../ui/Tag.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { ClassDot } from './ClassDot.js';
import { Measure } from './Measure.js';
import { TrendArrow, TrendMark } from './TrendMark.js';

const NO_TAGS = [];
// Large text leaves no room for a name beside its reading, which then goes beneath.
const SIDE_BY_SIDE_FROM_WIDTH = 270;

const styles = StyleSheet.create({
  row: { gap: 8, paddingVertical: 12 },
  main: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  names: { flex: 1 },
  reading: { alignItems: 'flex-end', maxWidth: '45%' },
  wrapping: { flexWrap: 'wrap' },
  ownLine: { flexGrow: 1, minWidth: '70%', maxWidth: '100%' },
  word: { textAlign: 'right' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginLeft: 22 },
});

/** A gauge in any list. `meters` is its distance, `tags` are props of Tags, and a child goes under the reading. */
export const GaugeRow = memo(function GaugeRow({
  gauge,
  meters = null,
  tags = NO_TAGS,
  units,
  now,
  onPress,
  children,
}) {
  const { width, fontScale } = useWindowDimensions();
  const stacked = width / fontScale < SIDE_BY_SIDE_FROM_WIDTH;
  const { river, place } = displayName(gauge.name);
  const condition = conditionOf(gauge, now);
  const headline = headlineOf(gauge);
  const facts = [meters !== null && formatDistance(meters, units), ageWords(readAtOf(gauge), now)].filter(
    Boolean,
  );
  const spoken = [
    river,
    place,
    headline && formatMeasure(headline.param, headline.value, units),
    condition.word,
    condition.trendWord,
    ...tags.map((tag) => tag.title),
    ...facts,
  ];

  return (
    <Touchable label={spoken.filter(Boolean).join(', ')} onPress={() => onPress(gauge)} style={styles.row}>
      <View style={[styles.main, stacked && styles.wrapping]}>
        <ClassDot condition={condition} />
        <View style={[styles.names, stacked && styles.ownLine]}>
          <Text variant="strong" numberOfLines={2}>
            {river}
          </Text>
          {Boolean(place) && (
            <Text variant="caption" color="muted" numberOfLines={stacked ? 3 : 1}>
              {place}
            </Text>
          )}
          <Text variant="caption" color={condition.freshness === 'fresh' ? 'muted' : 'notice'}>
            {facts.join(' · ')}
          </Text>
        </View>
        <View style={[styles.reading, stacked && styles.ownLine]}>
          {headline && (
            <Measure {...headline} units={units} color={condition.freshness === 'old' ? 'muted' : 'ink'} />
          )}
          <Text variant="caption" color="muted" style={styles.word}>
            {condition.word}
          </Text>
          {children}
        </View>
        <TrendArrow condition={condition} />
      </View>
      {(condition.risingFast || tags.length > 0) && (
        <View style={styles.tags}>
          {condition.risingFast && <TrendMark condition={condition} />}
          {tags.map((tag) => (
            <Tag key={tag.title} {...tag} />
          ))}
        </View>
      )}
    </Touchable>
  );
});
