import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PARAM_WORDS } from '../../../rules/chart/content.js';
import { conditionOf, freshnessOf, headlineOf, readAtOf } from '../../../rules/gauges/condition.js';
import { latestOf } from '../../../rules/gauges/latest.js';
import { conditionWords, formatReading, readAtWords } from '../../../rules/gauges/readingWords.js';
import { PARAMETERS } from '../../../rules/parameters.js';
import { ClassDot } from '../gauges/ClassDot.js';
import { Measure } from '../gauges/Measure.js';
import { TrendMark } from '../gauges/TrendMark.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { ReadingSheet } from './ReadingSheet.js';

const STATUS_COLORS = { unconfirmed: 'notice', flood: 'danger' };

const styles = StyleSheet.create({
  reading: { gap: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12, rowGap: 4 },
  numbers: { alignItems: 'flex-end', marginBottom: -4 },
  standing: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    flexGrow: 1,
    flexBasis: '50%',
    columnGap: 8,
  },
  class: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', gap: 6 },
  word: { flexShrink: 1 },
  number: { maxWidth: '100%', justifyContent: 'flex-end' },
  second: { fontSize: 22, lineHeight: 28, marginBottom: 4 },
});

function ExplainedNumber({ reading, units, now, onPress, ...look }) {
  const { param, value, caveat, t } = reading;
  return (
    <Touchable
      label={`${PARAM_WORDS[param]}, ${formatReading(reading, units)}`}
      accessibilityHint="Explains this number"
      onPress={() => onPress(param)}
      style={styles.number}
    >
      <Measure
        param={param}
        value={value}
        caveat={caveat}
        units={units}
        unitVariant="body"
        color={freshnessOf(t, now) === 'old' ? 'muted' : 'ink'}
        {...look}
      />
    </Touchable>
  );
}

function ReadAt({ what, readAt, now, timeZone }) {
  return (
    <Text variant="caption" color={freshnessOf(readAt, now) === 'fresh' ? 'muted' : 'notice'}>
      {`${what} ${readAtWords(readAt, now, timeZone)}`}
    </Text>
  );
}

function Standing({ gauge, condition }) {
  const { word, note } = conditionWords(gauge, condition);
  return (
    <View style={styles.standing}>
      <View style={styles.class}>
        <ClassDot condition={condition} />
        <Text
          variant={headlineOf(gauge) ? 'strong' : 'figure'}
          color={STATUS_COLORS[gauge.status] ?? 'ink'}
          style={styles.word}
        >
          {word}
        </Text>
      </View>
      {note && (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      )}
    </View>
  );
}

/** The big number and the other one, how they stand and when they were read. A tap on either explains it. */
export const Reading = memo(function Reading({ gauge, units, now }) {
  const [explained, setExplained] = useState(null);
  const condition = conditionOf(gauge, now);
  const [first, second] = (headlineOf(gauge)?.param === 'flow' ? ['flow', 'height'] : ['height', 'flow'])
    .filter((param) => latestOf(gauge, param))
    .map((param) => ({ param, ...latestOf(gauge, param) }));
  const number = { units, now, onPress: setExplained };
  const clock = { now, timeZone: gauge.timeZone };

  return (
    <View testID="reading" style={styles.reading}>
      {first && (
        <View style={[styles.row, styles.numbers]}>
          <ExplainedNumber {...number} reading={first} variant="hero" />
          {second && (
            <ExplainedNumber
              {...number}
              reading={second}
              {...(gauge.lead === 'height' && { color: 'muted' })}
              style={styles.second}
            />
          )}
        </View>
      )}
      <View style={styles.row}>
        <Standing gauge={gauge} condition={condition} />
        <View>
          <TrendMark condition={condition} />
        </View>
      </View>
      <ReadAt what="Updated" readAt={readAtOf(gauge)} {...clock} />
      {second && second.t !== first.t && (
        <ReadAt what={`${PARAMETERS[second.param].name} updated`} readAt={second.t} {...clock} />
      )}
      {explained && <ReadingSheet param={explained} units={units} onClose={() => setExplained(null)} />}
    </View>
  );
});
