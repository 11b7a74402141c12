import { useLocalSearchParams } from 'expo-router';
import { useLocation, useNow } from '../../api/device/hooks.js';
import { useFavorites } from '../../api/favorites.js';
import { useGauges, useNotice } from '../../api/gauges.js';
import { useLogbook } from '../../api/logbook.js';
import { useEntryForm, useNewEntry, useSavedEntry } from '../../api/screens/entry.js';
import { useGoBack, useOpenGauge } from '../../api/screens/navigation.js';
import { useServices } from '../../api/services/context.js';
import { useUnits } from '../../api/settings.js';
import { EntryForm } from '../../components/logbook/EntryForm.js';
import { GaugePicker } from '../../components/logbook/GaugePicker.js';
import { NoEntry } from '../../components/logbook/NoEntry.js';
import { Crash } from '../../components/ui/Crash.js';

export const ErrorBoundary = ({ retry }) => <Crash retry={retry} onBack={useGoBack()} />;

// A component of its own, so that location is on only while a gauge is being chosen.
function Picker(props) {
  const country = useGauges({ wholeCountry: true });
  const { favorites } = useFavorites();
  const { entries } = useLogbook();
  const { fix } = useLocation();
  return <GaugePicker {...props} country={country} favorites={favorites} entries={entries} fix={fix} />;
}

function Form({ entry, isNew = false }) {
  const { DateTimeField } = useServices();
  const units = useUnits();
  return (
    <EntryForm
      entry={entry}
      isNew={isNew}
      form={useEntryForm(entry)}
      units={units}
      now={useNow()}
      notice={useNotice()}
      DateTimeField={DateTimeField}
      renderPicker={(picker) => <Picker {...picker} units={units} />}
      onOpenGauge={useOpenGauge()}
    />
  );
}

function NewEntry({ siteId, onBack }) {
  const entry = useNewEntry(siteId);
  return entry ? <Form entry={entry} isNew /> : <NoEntry status="loading" onBack={onBack} />;
}

function SavedEntry({ id, onBack }) {
  const { entry, status, retry } = useSavedEntry(id);
  return entry ? <Form entry={entry} /> : <NoEntry status={status} onRetry={retry} onBack={onBack} />;
}

export default function EntryScreen() {
  const { id, siteId } = useLocalSearchParams();
  const goBack = useGoBack('/logbook');
  return id === 'new' ? (
    <NewEntry siteId={siteId} onBack={goBack} />
  ) : (
    <SavedEntry key={id} id={id} onBack={goBack} />
  );
}
