import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { besideLastGoodVisit } from '../../../rules/logbook/comparison.js';
import { formatSnapshot, missingReadingWords } from '../../../rules/logbook/text.js';
import { zoneOf } from '../../../rules/logbook/zones.js';
import { formatDate, formatWeekday } from '../../../rules/timeText.js';
import { Stars } from '../logbook/Stars.js';
import { Button } from '../ui/Button.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const SHOWN_AT_FIRST = 3;
const MORE_AT_A_TIME = 20;

const styles = StyleSheet.create({
  visit: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  words: { flex: 1 },
  table: { gap: 4, paddingVertical: 12 },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  name: { flex: 2 },
  cell: { flex: 3, textAlign: 'right' },
  level: { alignItems: 'flex-end' },
});

function Visit({ visit, units, now, onPress }) {
  const at = Date.parse(visit.at);
  const when = `${formatWeekday(at, zoneOf(visit))}, ${formatDate(at, now, zoneOf(visit))}`;
  const headline = formatSnapshot(visit, units);
  const level = headline ?? missingReadingWords(visit);
  const spoken = [when, level, visit.rating && `${visit.rating} of 5 stars`].filter(Boolean);
  return (
    <Touchable label={spoken.join(', ')} onPress={() => onPress(visit)} style={styles.visit}>
      <View style={styles.words}>
        <Text>{when}</Text>
        {visit.note !== '' && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {visit.note}
          </Text>
        )}
      </View>
      <View style={styles.level}>
        {level && (
          <Text variant={headline ? 'strong' : 'caption'} color={headline ? 'ink' : 'muted'} tabular>
            {level}
          </Text>
        )}
        {visit.rating && <Stars rating={visit.rating} />}
      </View>
    </Touchable>
  );
}

function Comparison({ visit, rows, now }) {
  const date = formatDate(Date.parse(visit.at), now, zoneOf(visit));
  return (
    <View testID="last-good-visit" style={styles.table}>
      <Text variant="strong">Beside your last good visit</Text>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        {[date, 'Now'].map((title) => (
          <Text key={title} variant="caption" color="muted" style={styles.cell}>
            {title}
          </Text>
        ))}
      </View>
      {rows.map((row) => (
        <View
          key={row.title}
          accessible
          role="group"
          aria-label={`${row.title}: ${row.before} on ${date}, ${row.now} now`}
          style={styles.row}
        >
          <Text variant="caption" color="muted" style={styles.name}>
            {row.title}
          </Text>
          <Text tabular style={styles.cell}>
            {row.before}
          </Text>
          <Text variant="strong" tabular style={styles.cell}>
            {row.now}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The user's logbook entries at a gauge, newest first. */
export function Visits({ visits, series, ...row }) {
  const comparison = row.gauge && besideLastGoodVisit(visits, { ...row, series });
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <Section testID="visits" title="Your visits">
      {comparison && <Comparison {...comparison} now={row.now} />}
      {visits.slice(0, shown).map((visit) => (
        <Visit key={visit.id} visit={visit} {...row} />
      ))}
      {visits.length > shown && (
        <Button
          title="Show earlier visits"
          variant="plain"
          onPress={() => setShown(shown + MORE_AT_A_TIME)}
        />
      )}
    </Section>
  );
}
