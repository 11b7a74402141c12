import { Button } from './Button.js';
import { ModalSheet } from './Sheet.js';
import { Text } from './Text.js';

/**
 * A question as a ModalSheet's props. A ModalSheet that needs to ask shows these in place of its own, because
 * iOS freezes when one modal closes together with another.
 */
export const confirmSheet = ({
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  onConfirm,
  onCancel,
}) => ({
  title,
  onClose: onCancel,
  children: <Text color="muted">{message}</Text>,
  footer: (
    <>
      <Button title={confirmTitle} variant="danger" onPress={onConfirm} />
      <Button title={cancelTitle} variant="soft" onPress={onCancel} />
    </>
  ),
});

/** Asks before something that cannot be undone. Shown for as long as it is rendered. */
export function Confirm(question) {
  return <ModalSheet {...confirmSheet(question)} />;
}
