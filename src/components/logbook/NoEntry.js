import { BackHeader } from '../ui/headers.js';
import { Screen } from '../ui/Screen.js';
import { StateView } from '../ui/StateView.js';
import { Unopened } from './Unopened.js';

/** Takes the form's place while there is no entry to show. `status` is the logbook's. */
export function NoEntry({ status, onRetry, onBack }) {
  return (
    <Screen header={<BackHeader onBack={onBack} />}>
      {status === 'ready' ? (
        <StateView
          icon="book-outline"
          title="This entry isn’t in your logbook"
          message="It may have been deleted, or written on another phone."
          action={{ title: 'Go back', onPress: onBack }}
        />
      ) : (
        <Unopened status={status} onRetry={onRetry} />
      )}
    </Screen>
  );
}
