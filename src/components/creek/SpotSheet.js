import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LONGEST_LABEL, readLabel } from '../../../rules/creeks/spots.js';
import { Button } from '../ui/Button.js';
import { confirmSheet } from '../ui/Confirm.js';
import { ModalSheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';
import { TextField } from '../ui/TextField.js';

const QUESTIONS = {
  discard: {
    title: 'Discard this name?',
    message: 'The name that you typed hasn’t been saved.',
    confirmTitle: 'Discard',
    cancelTitle: 'Keep editing',
  },
  remove: {
    title: 'Remove this spot?',
    message: 'It leaves Favorites, and is no longer kept for when you have no signal.',
    confirmTitle: 'Remove spot',
  },
};

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: 10 }, button: { flex: 1 } });

/** Names a spot. `onSave(label)`, and `onRemove()` for one that is saved, reject with a message for the user. */
export function SpotSheet({ label, onSave, onRemove, onClose }) {
  const [typed, setTyped] = useState(label);
  const [error, setError] = useState(null);
  const [question, setQuestion] = useState(null);

  const closeAfter = (change) =>
    change.then(onClose, (message) => {
      setQuestion(null);
      setError(message);
    });

  function submit() {
    const read = readLabel(typed);
    if (read.error) setError(read.error);
    else closeAfter(onSave(read.label));
  }

  if (question) {
    const onConfirm = question === 'remove' ? () => closeAfter(onRemove()) : onClose;
    return (
      <ModalSheet
        {...confirmSheet({ ...QUESTIONS[question], onConfirm, onCancel: () => setQuestion(null) })}
      />
    );
  }

  const footer = (
    <View style={styles.buttons}>
      {onRemove && (
        <Button title="Remove" variant="soft" onPress={() => setQuestion('remove')} style={styles.button} />
      )}
      <Button title="Save" onPress={submit} style={styles.button} />
    </View>
  );
  return (
    <ModalSheet
      title={onRemove ? 'Saved spot' : 'Save this spot'}
      onClose={typed === label ? onClose : () => setQuestion('discard')}
      footer={footer}
    >
      <TextField
        label="Name"
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        maxLength={LONGEST_LABEL}
        selectTextOnFocus
        enterKeyHint="done"
      />
      <Text variant="caption" color="muted">
        It goes in Favorites, and is kept up to date for when you have no signal. Its exact place is never
        sent to Creekword, but a backup that you make will hold it.
      </Text>
    </ModalSheet>
  );
}
