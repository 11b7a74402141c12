import { useState } from 'react';
import { mayBePublic } from '../../../rules/logbook/entry.js';
import { surelyExpiredAt } from '../../../rules/reports/expiry.js';
import { formatMoment } from '../../../rules/timeText.js';
import { Confirm } from '../ui/Confirm.js';
import { IconButton } from '../ui/IconButton.js';

function consequences(entry, isOwnReport, now) {
  if (!mayBePublic(entry, now)) return 'It will be removed from your logbook. This can’t be undone.';
  if (isOwnReport) {
    return 'It will be removed from your logbook, and its shared report will be removed too, as soon as you have signal. This can’t be undone.';
  }
  const expiry = formatMoment(surelyExpiredAt(entry.at), now);
  return `It will be removed from your logbook. Its report was posted from another install, so it may stay public until ${expiry}.`;
}

export function DeleteEntry({ entry, isOwnReport, now, onDelete }) {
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
          message={consequences(entry, isOwnReport, now)}
          confirmTitle="Delete"
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
