import { Button } from '../ui/Button.js';
import { IconButton } from '../ui/IconButton.js';
import { ModalSheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';

export function LocateButton({ status, onLocate, onOpenSettings, onDismiss }) {
  const searching = status === 'searching';

  function openSettings() {
    onDismiss();
    onOpenSettings();
  }

  return (
    <>
      <IconButton
        icon={searching ? 'ellipsis-horizontal' : 'locate'}
        color="accent"
        label="Show my location"
        aria-busy={searching}
        disabled={searching}
        onPress={onLocate}
      />
      {status === 'denied' && (
        <ModalSheet
          title="Location is off"
          onClose={onDismiss}
          footer={<Button title="Open Settings" onPress={openSettings} />}
        >
          <Text color="muted">Turn on location to see where you are on the map.</Text>
        </ModalSheet>
      )}
    </>
  );
}
