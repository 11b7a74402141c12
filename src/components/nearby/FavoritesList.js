import { StyleSheet, View } from 'react-native';
import { displayName } from '../../../rules/gauges/names/index.js';
import { ClassDot } from '../gauges/ClassDot.js';
import { GaugeList } from '../gauges/GaugeList.js';
import { IconButton } from '../ui/IconButton.js';
import { StateView } from '../ui/StateView.js';
import { Text } from '../ui/Text.js';

const NO_CONDITION = { flowClass: 'unknown', freshness: 'old' };

const WHY_NO_READING = { loading: 'Loading', error: 'No reading saved', ready: 'No longer reporting' };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 12 },
  names: { flex: 1 },
  star: { marginRight: -12 },
});

function SilentFavorite({ favorite, status, onRemove }) {
  const { river, place } = displayName(favorite.name);
  return (
    <View style={styles.row}>
      <ClassDot condition={NO_CONDITION} />
      <View style={styles.names}>
        <Text variant="strong">{river}</Text>
        {[place, WHY_NO_READING[status]].filter(Boolean).map((line) => (
          <Text key={line} variant="caption" color="muted">
            {line}
          </Text>
        ))}
      </View>
      {status === 'ready' && (
        <IconButton
          icon="star"
          color="accent"
          label={`Remove ${river} from favorites`}
          onPress={() => onRemove(favorite)}
          style={styles.star}
        />
      )}
    </View>
  );
}

/** `find(siteId)` gives a favorite's gauge, if it still has one. Other props go to the GaugeList. */
export function FavoritesList({ favorites, unreadable, find, status, onRemove, renderRow, ...list }) {
  if (unreadable) {
    return (
      <StateView
        icon="warning-outline"
        title="Your favorites can’t be read"
        message="They have been left as they are. Settings shows what you can do."
      />
    );
  }
  if (favorites.length === 0) {
    return (
      <StateView
        icon="star-outline"
        title="No favorites yet"
        message="Tap the star on a gauge to keep it here, with its chart saved for when there’s no signal."
      />
    );
  }

  function renderFavorite(row) {
    const gauge = find(row.gauge.siteId);
    return gauge ? (
      renderRow({ ...row, gauge })
    ) : (
      <SilentFavorite favorite={row.gauge} status={status} onRemove={onRemove} />
    );
  }

  return <GaugeList gauges={favorites} renderRow={renderFavorite} {...list} />;
}
