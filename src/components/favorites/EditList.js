import { FlatList, StyleSheet, View } from 'react-native';
import { titleOf } from '../../../rules/favorites/list.js';
import { displayName, fullName } from '../../../rules/gauges/names/index.js';
import { formatRange } from '../../../rules/gauges/range.js';
import { Bell } from '../notifications/Bell.js';
import { Button } from '../ui/Button.js';
import { CardRow } from '../ui/CardRow.js';
import { IconButton } from '../ui/IconButton.js';
import { Text } from '../ui/Text.js';
import { MARGIN } from '../ui/theme.js';
import { Touchable } from '../ui/Touchable.js';
import { useSpokenOnIos } from '../ui/useSpokenOnIos.js';

const styles = StyleSheet.create({
  content: { paddingHorizontal: MARGIN, paddingBottom: MARGIN },
  hint: { paddingBottom: 10 },
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -12 },
  names: { flex: 1, paddingVertical: 10 },
  unavailable: { opacity: 0.25 },
  undo: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: MARGIN, paddingVertical: 8 },
});

function EditRow({ favorite, index, count, edits, bells, units, onEdit }) {
  const name = favorite.nickname ?? fullName(favorite.name);
  const place = favorite.nickname ? fullName(favorite.name) : displayName(favorite.name).place;
  const range = edits.ranges[favorite.siteId];
  const rangeWords = range ? formatRange(range, units) : 'Set my range';
  const mover = (direction, to) => {
    const isAtEnd = to < 0 || to >= count;
    return (
      <IconButton
        icon={`chevron-${direction}`}
        label={`Move ${name} ${direction}`}
        color="accent"
        disabled={isAtEnd}
        onPress={() => edits.move(favorite, to)}
        style={isAtEnd && styles.unavailable}
      />
    );
  };
  return (
    <View style={styles.row}>
      <IconButton
        icon="remove-circle-outline"
        label={`Remove ${name} from favorites`}
        color="muted"
        onPress={() => edits.remove(favorite)}
      />
      <Touchable label={`Edit ${name}, ${rangeWords}`} onPress={() => onEdit(favorite)} style={styles.names}>
        <Text variant="strong">{titleOf(favorite)}</Text>
        {Boolean(place) && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {place}
          </Text>
        )}
        <Text variant="label" color="accent">
          {rangeWords}
        </Text>
      </Touchable>
      {bells && <Bell state={bells.stateOf(favorite.siteId)} onPress={() => bells.open(favorite.siteId)} />}
      <View>
        {mover('up', index - 1)}
        {mover('down', index + 1)}
      </View>
    </View>
  );
}

/** The favorites in the user's own order. `edits` is a `useFavoriteEdits`. */
export function EditList({ favorites, ...rowProps }) {
  const count = favorites.length;
  return (
    <FlatList
      testID="edit-favorites"
      data={favorites}
      keyExtractor={({ siteId }) => siteId}
      renderItem={({ item, index }) => (
        <CardRow index={index} count={count}>
          <EditRow favorite={item} index={index} count={count} {...rowProps} />
        </CardRow>
      )}

      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Text variant="caption" color="muted" style={styles.hint}>
          Tap a river for its range and nickname. Floods and rivers in your range are listed first, and the
          rest keep this order.
        </Text>
      }
    />
  );
}

/** It takes its own room under the list, so that it covers nothing. */
export function UndoRemoval({ favorite, onUndo }) {
  const words = `Removed ${titleOf(favorite)}`;
  useSpokenOnIos(words);
  return (
    <View style={styles.undo}>
      <Text role="status" aria-live="polite" variant="strong" style={styles.names}>
        {words}
      </Text>
      <Button title="Undo" icon="arrow-undo" round onPress={onUndo} />
    </View>
  );
}
