import { StyleSheet, View } from 'react-native';
import { chosenWords, wordLabel } from '../../../rules/reports/words.js';
import { Tag } from '../ui/Tag.js';

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });

/** The chosen ones among `words`, which can also be a whole report. */
export function WordTags({ words, style }) {
  const chosen = chosenWords(words);
  if (chosen.length === 0) return null;
  return (
    <View style={[styles.tags, style]}>
      {chosen.map((word) => (
        <Tag key={word} title={wordLabel(word)} />
      ))}
    </View>
  );
}
