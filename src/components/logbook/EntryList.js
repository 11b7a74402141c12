import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { countOfEntries } from '../../../rules/logbook/text.js';
import { List } from '../ui/List.js';
import { Notice } from '../ui/Notice.js';
import { StateView } from '../ui/StateView.js';
import { MARGIN } from '../ui/theme.js';
import { EntryCard } from './EntryCard.js';
import { Unopened } from './Unopened.js';

// A list that has just come back has no rows to scroll to.
const LAYOUT_WAIT_MS = 100;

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

const lastEditedOf = (entries) =>
  entries.reduce((last, entry) => (entry.updatedAt > last.updatedAt ? entry : last), { updatedAt: '' });

/** A ref for the list, which scrolls to an entry that was saved while it was out of sight. */
function useSavedEntryInView(entries, isShown) {
  const list = useRef(null);
  const seenUntil = useRef(null);
  const lastEdited = useMemo(() => lastEditedOf(entries), [entries]);

  useEffect(() => {
    if (!isShown) return undefined;
    seenUntil.current ??= lastEdited.updatedAt;
    if (lastEdited.updatedAt <= seenUntil.current) return undefined;
    const timer = setTimeout(() => {
      seenUntil.current = lastEdited.updatedAt;
      list.current?.scrollToItem({ item: lastEdited, viewPosition: 0.5 });
    }, LAYOUT_WAIT_MS);
    return () => clearTimeout(timer);
  }, [isShown, lastEdited]);
  return list;
}

export function EntryList({ isCovered, status, entries, damagedIds, retry, units, now, onOpen }) {
  const list = useSavedEntryInView(entries, status === 'ready' && !isCovered);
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
      ref={list}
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
