import { StyleSheet, View } from 'react-native';
import {
  countOf,
  formatSnapshot,
  kindWords,
  missingReadingWords,
  titleOf,
} from '../../../rules/logbook/text.js';
import { formatEntryTime } from '../../../rules/logbook/zones.js';
import { chosenWords } from '../../../rules/reports/words.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { WordTags } from '../words/WordTags.js';
import { Stars } from './Stars.js';

const styles = StyleSheet.create({
  target: { marginBottom: 12 },
  card: { gap: 8, paddingVertical: 14 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: 12 },
  fill: { flexGrow: 1, maxWidth: '100%' },
});

export function EntryCard({ entry, units, now, onPress }) {
  const { river, place } = titleOf(entry);
  const reading = formatSnapshot(entry, units);
  const time = formatEntryTime(entry, now);
  const hint = missingReadingWords(entry);
  const facts = entry.kind === 'report' ? [time, kindWords(entry, now)] : [time];
  const note = entry.note.trim();
  const stars = entry.rating && countOf(entry.rating, 'star');
  const spoken = [river, place, ...facts, reading, hint, stars, ...chosenWords(entry.words), note];

  return (
    <Touchable
      testID="entry"
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => onPress(entry)}
      style={styles.target}
    >
      <Card style={styles.card}>
        <View>
          <View style={styles.line}>
            <Text variant="strong" numberOfLines={2} style={styles.fill}>
              {river}
            </Text>
            {reading && <Text variant="strong">{reading}</Text>}
            {hint && (
              <Text variant="caption" color="muted">
                {hint}
              </Text>
            )}
          </View>
          {place !== '' && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {place}
            </Text>
          )}
          <View style={styles.line}>
            <Text variant="caption" color="muted" style={styles.fill}>
              {facts.join(' · ')}
            </Text>
            {stars && <Stars rating={entry.rating} />}
          </View>
        </View>
        <WordTags words={entry.words} />
        {note !== '' && <Text numberOfLines={5}>{note}</Text>}
      </Card>
    </Touchable>
  );
}
