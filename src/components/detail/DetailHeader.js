import { displayName } from '../../../rules/gauges/names/index.js';
import { BackHeader } from '../ui/headers.js';
import { IconButton } from '../ui/IconButton.js';

/** Children are buttons that go before the star. Once the screen `isScrolled`, the river's name shows here. */
export function DetailHeader({ name, isFavorite, toggleFavorite, isScrolled, onBack, children }) {
  return (
    <BackHeader reminder={isScrolled && name ? displayName(name).river : null} onBack={onBack}>
      {children}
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
