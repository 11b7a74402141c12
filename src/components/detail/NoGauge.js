import { GaugesUnavailable } from '../gauges/GaugesUnavailable.js';
import { StateView } from '../ui/StateView.js';

const SILENT = {
  title: 'This gauge no longer reports',
  message: 'It has sent nothing for two weeks or more. Some gauges only run for part of the year.',
};
const UNKNOWN = {
  title: 'Gauge not found',
  message: 'No live river gauge has this site number. It may have stopped reporting.',
};

/** Why there is no reading to show. A gauge `wasKnown` if the user's own data names it. */
export function NoGauge({ status, wasKnown, onRetry, onAddEntry, onOpenMap }) {
  if (status === 'loading') return <StateView title="Loading the gauge" />;
  if (status === 'error') return <GaugesUnavailable onRetry={onRetry} />;
  const action = wasKnown
    ? { title: 'Add to logbook', onPress: onAddEntry }
    : { title: 'Open the map', onPress: onOpenMap };
  return <StateView icon="water-outline" {...(wasKnown ? SILENT : UNKNOWN)} action={action} />;
}
