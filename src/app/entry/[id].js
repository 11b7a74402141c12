import { useLocalSearchParams } from 'expo-router';
import { placeOf } from '../../../rules/logbook/draft.js';
import { useLocation, useNow } from '../../api/device/hooks.js';
import { useFavorites } from '../../api/favorites.js';
import { useGauges } from '../../api/gauges.js';
import { useLogbook } from '../../api/logbook.js';
import { useEntryForm, useNewEntry, useSavedEntry } from '../../api/screens/entry.js';
import { useGoBack, useOpenGauge } from '../../api/screens/navigation.js';
import { useIsOwnReport } from '../../api/screens/reports.js';
import { useServices } from '../../api/services/context.js';
import { useUnits } from '../../api/settings.js';
import { EntryForm } from '../../components/logbook/EntryForm.js';
import { GaugePicker } from '../../components/logbook/GaugePicker.js';
import { NoEntry } from '../../components/logbook/NoEntry.js';
import { Crash } from '../../components/ui/Crash.js';

export const ErrorBoundary = ({ retry }) => <Crash retry={retry} onBack={useGoBack()} />;

// A component of its own, so that location is on only while a gauge is being chosen.
function Picker({ onPick, ...props }) {
  const country = useGauges({ wholeCountry: true });
  const { favorites } = useFavorites();
  const { entries } = useLogbook();
  const { fix } = useLocation();
  return (
    <GaugePicker
      {...props}
      onPick={(gauge) => onPick(placeOf(gauge, country.gauges))}
      country={country}
      favorites={favorites}
      entries={entries}
      fix={fix}
    />
  );
}

function Form(opened) {
  const { DateTimeField } = useServices();
  const units = useUnits();
  return (
    <EntryForm
      entry={opened.entry}
      isNew={opened.isNew}
      form={useEntryForm(opened)}
      isOwnReport={useIsOwnReport(opened.entry.reportId)}
      units={units}
      now={useNow()}
      notice={useGauges().notice}
      DateTimeField={DateTimeField}
      renderPicker={(picker) => <Picker {...picker} units={units} />}
      onOpenGauge={useOpenGauge()}
    />
  );
}

function Opened(opened) {
  const goBack = useGoBack('/logbook');
  return opened.entry ? (
    <Form {...opened} />
  ) : (
    <NoEntry status={opened.status} onRetry={opened.retry} onBack={goBack} />
  );
}

const NewEntry = (place) => <Opened {...useNewEntry(place)} />;
const SavedEntry = ({ id }) => <Opened {...useSavedEntry(id)} />;

export default function EntryScreen() {
  const { id, siteId, name } = useLocalSearchParams();
  return id === 'new' ? <NewEntry siteId={siteId} name={name} /> : <SavedEntry key={id} id={id} />;
}
