import { StateView } from '../ui/StateView.js';

/** A logbook that is still loading, or could not be read. Neither may look like an empty one. */
export function Unopened({ status, onRetry }) {
  if (status === 'loading') return <StateView />;
  return (
    <StateView
      icon="warning-outline"
      title="Your logbook couldn’t be opened"
      message="Nothing was deleted. Try again, or restart Creekword."
      action={{ title: 'Try again', onPress: () => onRetry() }}
    />
  );
}
