import { View } from 'react-native';
import { titleOf } from '../../../rules/logbook/text.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { makeStyles, MARGIN, RADIUS } from '../ui/theme.js';
import { Touchable } from '../ui/Touchable.js';

const useStyles = makeStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: MARGIN,
    marginBottom: 8,
    padding: 12,
    borderRadius: RADIUS.control,
    backgroundColor: theme.soft,
  },
  words: { flex: 1 },
}));

/** The way back to a form that was open when the app closed. */
export function Unfinished({ entry, onPress }) {
  const styles = useStyles();
  return (
    <Touchable label="Finish your unsaved entry" onPress={onPress} style={styles.row}>
      <Icon name="create-outline" color="accent" />
      <View style={styles.words}>
        <Text variant="strong" color="accent">
          Finish your unsaved entry
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {entry.note.trim() || titleOf(entry).river}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="accent" />
    </Touchable>
  );
}
