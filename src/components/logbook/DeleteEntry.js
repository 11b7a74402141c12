import { useState } from 'react';
import { mayBeShared } from '../../../rules/logbook/entry.js';
import { Confirm } from '../ui/Confirm.js';
import { IconButton } from '../ui/IconButton.js';

const PRIVATE = 'It will be removed from your logbook. This can’t be undone.';
const SHARED =
  'It will be removed from your logbook, and its shared report will be removed too. This can’t be undone.';

export function DeleteEntry({ entry, onDelete }) {
  const [asking, setAsking] = useState(false);

  function confirm() {
    setAsking(false);
    onDelete();
  }

  return (
    <>
      <IconButton icon="trash-outline" label="Delete entry" size={22} onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          title="Delete this entry?"
          message={mayBeShared(entry) ? SHARED : PRIVATE}
          confirmTitle="Delete"
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
