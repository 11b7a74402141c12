import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { measuresOf, missingReadingWords } from '../../../rules/logbook/text.js';
import { zoneOf } from '../../../rules/logbook/zones.js';
import { formatDate, formatWeekday } from '../../../rules/timeText.js';
import { formatMeasure } from '../../../rules/units.js';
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
  level: { alignItems: 'flex-end' },
});

function Visit({ visit, units, now, onPress }) {
  const at = Date.parse(visit.at);
  const when = `${formatWeekday(at, zoneOf(visit))}, ${formatDate(at, now, zoneOf(visit))}`;
  const [headline] = measuresOf(visit);
  const level = headline ? formatMeasure(headline.param, headline.value, units) : missingReadingWords(visit);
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

/** The user's logbook entries at a gauge, newest first. */
export function Visits({ visits, ...row }) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <Section testID="visits" title="Your visits">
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
