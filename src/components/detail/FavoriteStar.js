import { IconButton } from '../ui/IconButton.js';

export function FavoriteStar({ isFavorite, onPress }) {
  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      label={isFavorite ? 'Remove from favorites' : 'Add to favorites'}
      color="accent"
      onPress={onPress}
    />
  );
}
