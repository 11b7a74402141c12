import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';

/** Why notifications are not as the user has set them. */
export function Trouble({ message, onOpenSettings }) {
  return (
    <Notice message={message}>
      {onOpenSettings && (
        <Button title="Settings" label="Open Settings" variant="plain" round onPress={onOpenSettings} />
      )}
    </Notice>
  );
}
