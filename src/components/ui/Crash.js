import { BackHeader } from './headers.js';
import { Screen } from './Screen.js';
import { StateView } from './StateView.js';

/** Takes the place of a screen that failed to draw. One with no tab bar needs `onBack` as its way out. */
export function Crash({ retry, onBack }) {
  return (
    <Screen scroll={false} header={onBack && <BackHeader onBack={onBack} />}>
      <StateView
        icon="warning-outline"
        title="This screen couldn’t be shown"
        message="Your logbook and favorites are untouched."
        action={{ title: 'Try again', onPress: () => retry() }}
      />
    </Screen>
  );
}
