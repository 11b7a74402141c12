import { memo } from 'react';
import { View } from 'react-native';
import {
  chosenWords,
  toggleWord,
  WORD_PAIRS,
  WORD_TOGGLES,
  wordLabel,
} from '../../../rules/reports/words.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { makeStyles, RADIUS } from '../ui/theme.js';
import { Touchable } from '../ui/Touchable.js';

const GROUPS = [...WORD_PAIRS, { label: 'Also', words: WORD_TOGGLES }];

const useStyles = makeStyles((theme) => ({
  picker: { gap: 12 },
  compact: { gap: 8 },
  group: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    flexGrow: 1,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: theme.line,
    borderRadius: RADIUS.control,
    backgroundColor: theme.card,
  },
  half: { flexBasis: '40%' },
  // The check mark takes the place of padding, so that a tap moves nothing.
  chosen: { paddingHorizontal: 4, borderWidth: 2, borderColor: theme.accent, backgroundColor: theme.soft },
}));

function Chip({ word, chosen, isHalf, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      label={wordLabel(word)}
      onPress={onPress}
      style={[styles.chip, isHalf && styles.half, chosen && styles.chosen]}
    >
      {chosen && <Icon name="checkmark" size={16} color="accent" />}
      <Text variant="strong" color={chosen ? 'accent' : 'ink'}>
        {wordLabel(word)}
      </Text>
    </Touchable>
  );
}

/**
 * Three exclusive pairs and three toggles. `onChange` gets all the words after a tap. A `compact` one leaves out
 * the captions.
 */
export const WordPicker = memo(function WordPicker({ words, compact = false, onChange }) {
  const styles = useStyles();
  const chosen = chosenWords(words);
  return (
    <View style={compact ? styles.compact : styles.picker}>
      {GROUPS.map((group) => (
        <View key={group.label} style={styles.group}>
          {!compact && (
            <Text variant="caption" color="muted">
              {group.label}
            </Text>
          )}
          <View role="group" aria-label={group.label} style={styles.row}>
            {group.words.map((word) => (
              <Chip
                key={word}
                word={word}
                chosen={chosen.includes(word)}
                isHalf={group.words.length === 2}
                onPress={() => onChange(toggleWord(words, word))}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
});
