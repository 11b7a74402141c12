import { Button } from './Button.js';
import { ModalSheet } from './Sheet.js';
import { Text } from './Text.js';

/** Asks before something that cannot be undone. Shown for as long as it is rendered. */
export function Confirm({ title, message, confirmTitle, cancelTitle = 'Cancel', onConfirm, onCancel }) {
  const footer = (
    <>
      <Button title={confirmTitle} variant="danger" onPress={onConfirm} />
      <Button title={cancelTitle} variant="soft" onPress={onCancel} />
    </>
  );
  return (
    <ModalSheet title={title} onClose={onCancel} footer={footer}>
      <Text color="muted">{message}</Text>
    </ModalSheet>
  );
}
