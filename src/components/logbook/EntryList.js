import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { countOfEntries } from '../../../rules/logbook/text.js';
import { List } from '../ui/List.js';
import { Notice } from '../ui/Notice.js';
import { StateView } from '../ui/StateView.js';
import { MARGIN } from '../ui/theme.js';
import { EntryCard } from './EntryCard.js';
import { Unopened } from './Unopened.js';

const styles = StyleSheet.create({
  content: { paddingHorizontal: MARGIN, paddingTop: 4 },
  notice: { marginBottom: 12 },
  alone: { marginHorizontal: MARGIN },
});

function DamageNotice({ count, style }) {
  if (count === 0) return null;
  const message = `${countOfEntries(count)} can’t be read. Nothing was deleted. Updating Creekword or restoring a backup may help. Otherwise, see Settings.`;
  return <Notice message={message} style={style} />;
}

/** The entry that was saved last, as the List's `reveal`, if that was after the logbook was first shown. */
function useLastSaved(entries, status) {
  const last = useMemo(
    () =>
      entries.reduce(
        (best, { updatedAt }, index) => (updatedAt > best.version ? { index, version: updatedAt } : best),
        { version: '' },
      ),
    [entries],
  );
  const [firstVersion, setFirstVersion] = useState(null);
  if (firstVersion === null && status === 'ready') setFirstVersion(last.version);
  return firstVersion !== null && last.version > firstVersion ? last : null;
}

export function EntryList({ isCovered, status, entries, damagedIds, retry, units, now, onOpen }) {
  const lastSaved = useLastSaved(entries, status);
  if (status !== 'ready') return <Unopened status={status} onRetry={retry} />;
  if (entries.length === 0 && damagedIds.length > 0)
    return <DamageNotice count={damagedIds.length} style={styles.alone} />;
  if (entries.length === 0) {
    return (
      <StateView
        icon="book-outline"
        title="No entries yet"
        message="Log a day on the water and Creekword adds that day’s flow, so you learn which levels suit you."
      />
    );
  }
  return (
    <List
      reveal={lastSaved}
      data={entries}
      isCovered={isCovered}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => <EntryCard entry={item} units={units} now={now} onPress={onOpen} />}
      ListHeaderComponent={<DamageNotice count={damagedIds.length} style={styles.notice} />}
      extraData={[units, now]}
      contentContainerStyle={styles.content}
    />
  );
}
