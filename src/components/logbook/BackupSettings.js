import { Button } from '../ui/Button.js';
import { ActionRow } from '../ui/rows.js';
import { Section } from '../ui/Section.js';
import { ModalSheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';

const ROWS = [
  {
    task: 'backUp',
    icon: 'share-outline',
    title: 'Back up',
    detail:
      'Your logbook, favorites, ranges and the exact places of saved spots, which cloud backups leave out',
  },
  {
    task: 'restore',
    icon: 'download-outline',
    title: 'Restore',
    detail: 'Adds to what is here, and deletes nothing',
  },
  { task: 'exportCsv', icon: 'grid-outline', title: 'Export CSV', detail: 'Your logbook for a spreadsheet' },
];

/** Takes what `useBackup` gives. */
export function BackupSettings({ running, outcome, run, dismiss }) {
  return (
    <>
      <Section title="Your logbook">
        {ROWS.map(({ task, detail, ...row }) => (
          <ActionRow
            key={task}
            {...row}
            detail={running === task ? 'Working…' : detail}
            disabled={running !== null}
            onPress={() => run(task)}
          />
        ))}
      </Section>
      {outcome && (
        <ModalSheet
          title={outcome.title}
          onClose={dismiss}
          footer={<Button title="OK" variant="soft" onPress={dismiss} />}
        >
          <Text color="muted">{outcome.message}</Text>
        </ModalSheet>
      )}
    </>
  );
}
