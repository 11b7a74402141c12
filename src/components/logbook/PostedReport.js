import { StyleSheet, View } from 'react-native';
import { kindWords, titleOf } from '../../../rules/logbook/text.js';
import { formatEntryTime } from '../../../rules/logbook/zones.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { WordTags } from '../words/WordTags.js';
import { PlaceName } from './PlaceName.js';

const styles = StyleSheet.create({ card: { gap: 8 }, row: { flexDirection: 'row' } });

/** The part of an entry that others may have read, and that therefore cannot be edited. */
export function PostedReport({ entry, now }) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <PlaceName {...titleOf(entry)} />
      </View>
      <Text variant="caption" color="muted">
        {formatEntryTime(entry, now)} · {kindWords(entry, now)}
      </Text>
      <WordTags words={entry.words} />
      <Text variant="caption" color="muted">
        A posted report can’t be changed. Your rating and note are never shared.
      </Text>
    </Card>
  );
}
