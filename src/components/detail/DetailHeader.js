import { StyleSheet, View } from 'react-native';
import { displayName } from '../../../rules/gauges/names/index.js';
import { NOT_CHECKED_TAG } from '../gauges/tags.js';
import { BackHeader } from '../ui/headers.js';
import { IconButton } from '../ui/IconButton.js';
import { Tag } from '../ui/Tag.js';

const styles = StyleSheet.create({ check: { flexShrink: 1, marginRight: 4 } });

/**
 * A failed alert check is told here, where it moves nothing beneath it. Once the screen `isScrolled`, the
 * river's name takes that place.
 */
export function DetailHeader({ status, name, check, isFavorite, toggleFavorite, isScrolled, onBack }) {
  const alertsNotChecked = status === 'ready' && check.state === 'notChecked';
  return (
    <BackHeader reminder={isScrolled && name ? displayName(name).river : null} onBack={onBack}>
      <View style={styles.check}>{alertsNotChecked && !isScrolled && <Tag {...NOT_CHECKED_TAG} />}</View>
      {toggleFavorite && (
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
