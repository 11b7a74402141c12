import { useState } from 'react';
import { listed } from '../../../rules/logbook/text.js';
import { Button } from '../ui/Button.js';
import { Confirm } from '../ui/Confirm.js';
import { Notice } from '../ui/Notice.js';

export function UnreadableNotice({ records, onStartOver }) {
  const [asking, setAsking] = useState(false);
  if (records.length === 0) return null;
  const names = listed(records);

  function startOver() {
    setAsking(false);
    onStartOver();
  }

  return (
    <>
      <Notice message={`Your ${names} can’t be read. Restarting or updating Creekword may help.`} />
      <Button title="Start over" variant="soft" onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          title="Start over?"
          message={`Creekword will go on without your ${names}. What can’t be read is set aside, not deleted, and nothing else is touched.`}
          confirmTitle="Set aside"
          onConfirm={startOver}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
