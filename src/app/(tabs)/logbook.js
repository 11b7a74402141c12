import { useIsFocused, useRouter } from 'expo-router';
import { useNow } from '../../api/device/hooks.js';
import { useEntries } from '../../api/screens/entry.js';
import { openSettings } from '../../api/screens/navigation.js';
import { useUnits } from '../../api/settings.js';
import { EntryList } from '../../components/logbook/EntryList.js';
import { LogbookHeader } from '../../components/logbook/LogbookHeader.js';
import { Unfinished } from '../../components/logbook/Unfinished.js';
import { Screen } from '../../components/ui/Screen.js';

export { Crash as ErrorBoundary } from '../../components/ui/Crash.js';

export default function LogbookScreen() {
  const router = useRouter();
  const logbook = useEntries();
  const unfinished = logbook.unfinished.at(-1);
  return (
    <Screen
      scroll={false}
      header={
        <LogbookHeader onNewEntry={() => router.navigate('/entry/new')} onOpenSettings={openSettings} />
      }
    >
      {unfinished && (
        <Unfinished entry={unfinished.entry} onPress={() => router.navigate(`/entry/${unfinished.key}`)} />
      )}
      <EntryList
        {...logbook}
        isCovered={!useIsFocused()}
        units={useUnits()}
        now={useNow()}
        onOpen={({ id }) => router.navigate(`/entry/${id}`)}
      />
    </Screen>
  );
}
