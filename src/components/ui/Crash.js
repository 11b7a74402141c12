import { StateView } from './StateView.js';
import { useTheme } from './theme.js';

/** Takes the place of a screen that failed to draw. */
export function Crash({ retry }) {
  return (
    <StateView
      icon="warning-outline"
      title="This screen couldn’t be shown"
      message="Your logbook and favorites are untouched."
      action={{ title: 'Try again', onPress: () => retry() }}
      style={{ backgroundColor: useTheme().background }}
    />
  );
}
