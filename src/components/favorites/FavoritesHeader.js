import { Button } from '../ui/Button.js';
import { TabHeader } from '../ui/headers.js';
import { IconButton } from '../ui/IconButton.js';

/** Each action shows only if it is given. `onDone` takes the place of the others. */
export function FavoritesHeader({ onAdd, onEdit, onDone, onOpenSettings }) {
  return (
    <TabHeader title="Favorites" onOpenSettings={onDone ? null : onOpenSettings}>
      {onDone ? (
        <Button title="Done" round onPress={onDone} />
      ) : (
        <>
          {onEdit && (
            <IconButton icon="create-outline" label="Edit favorites" color="accent" onPress={onEdit} />
          )}
          <IconButton icon="add" label="Add a favorite" color="accent" size={28} onPress={onAdd} />
        </>
      )}
    </TabHeader>
  );
}
