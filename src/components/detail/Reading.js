import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { conditionOf, freshnessOf, headlineOf } from '../../../rules/gauges/condition.js';
import { readAtWords, conditionWords } from '../../../rules/gauges/readingWords.js';
import { ClassDot } from '../gauges/ClassDot.js';
import { Measure } from '../gauges/Measure.js';
import { outlookTags, rangeTags } from '../gauges/tags.js';
import { TrendMark } from '../gauges/TrendMark.js';
import { Tag } from '../ui/Tag.js';
import { Text } from '../ui/Text.js';

const WARNING_STATUSES = ['unconfirmed', 'flood'];

const styles = StyleSheet.create({
  reading: { gap: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12, rowGap: 4 },
  numbers: { alignItems: 'baseline', marginBottom: -4 },
  standing: { flexDirection: 'row', flexWrap: 'wrap', flexGrow: 1, flexBasis: '50%', columnGap: 8 },
  class: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', gap: 6 },
  word: { flexShrink: 1 },
  height: { fontSize: 22, lineHeight: 28 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 4 },
});

const inkFor = (readAt, now) => (freshnessOf(readAt, now) === 'old' ? 'muted' : 'ink');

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
          color={WARNING_STATUSES.includes(gauge.status) ? 'notice' : 'ink'}
          style={styles.word}
        >
          {word}
        </Text>
      </View>
      {note && <Text color="muted">{note}</Text>}
    </View>
  );
}

/** The big number, what it means and when it was read. */
export const Reading = memo(function Reading({ gauge, range, outlook, units, now }) {
  const { latestAt, heightAt, latestHeightFt, timeZone } = gauge;
  const condition = conditionOf(gauge, now);
  const headline = headlineOf(gauge);
  const hasBoth = headline?.param === 'flow' && latestHeightFt !== null;
  const tags = [...outlookTags(outlook, now), ...rangeTags({ gauge, range, units, now })];
  const measure = { units, unitVariant: 'body' };

  return (
    <View testID="reading" style={styles.reading}>
      {headline && (
        <View style={[styles.row, styles.numbers]}>
          <Measure {...measure} {...headline} variant="hero" color={inkFor(latestAt, now)} />
          {hasBoth && (
            <Measure
              {...measure}
              param="height"
              value={latestHeightFt}
              color={inkFor(heightAt, now)}
              style={styles.height}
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
      <ReadAt what="Updated" readAt={latestAt} now={now} timeZone={timeZone} />
      {hasBoth && heightAt !== latestAt && (
        <ReadAt what="Height updated" readAt={heightAt} now={now} timeZone={timeZone} />
      )}
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map((tag) => (
            <Tag key={tag.title} {...tag} />
          ))}
        </View>
      )}
    </View>
  );
});
