import { StyleSheet, View } from 'react-native';
import { NOT_CHECKED_TAG } from '../gauges/tags.js';
import { BackHeader } from '../ui/headers.js';
import { IconButton } from '../ui/IconButton.js';
import { Tag } from '../ui/Tag.js';

const styles = StyleSheet.create({ check: { flexShrink: 1, marginRight: 4 } });

/** A failed alert check is told here, where it moves nothing beneath it. */
export function DetailHeader({ status, named, check, isFavorite, toggleFavorite, onBack }) {
  const alertsNotChecked = status === 'ready' && check.state === 'notChecked';
  return (
    <BackHeader onBack={onBack}>
      <View style={styles.check}>{alertsNotChecked && <Tag {...NOT_CHECKED_TAG} />}</View>
      {named && (
        <IconButton
          icon={isFavorite ? 'star' : 'star-outline'}
          label={isFavorite ? 'Remove from favorites' : 'Add to favorites'}
          color="accent"
          onPress={toggleFavorite}
        />
      )}
    </BackHeader>
  );
}
