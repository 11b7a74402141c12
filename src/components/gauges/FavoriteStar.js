import { fullName } from '../../../rules/gauges/names/index.js';
import { IconButton } from '../ui/IconButton.js';

/** The star at the end of a gauge's row. */
export function FavoriteStar({ gauge, favorites, toggle }) {
  const isFavorite = favorites.some(({ siteId }) => siteId === gauge.siteId);
  const name = fullName(gauge.name);
  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      label={isFavorite ? `Remove ${name} from favorites` : `Add ${name} to favorites`}
      color="accent"
      size={22}
      onPress={() => toggle(gauge)}
    />
  );
}
