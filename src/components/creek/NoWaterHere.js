import { Sheet } from '../ui/Sheet.js';
import { StateView } from '../ui/StateView.js';

function stateOf({ location: { permission, ask, openSettings }, isSearching, isMapped }) {
  if (permission && permission.status !== 'granted') {
    const canAsk = permission.status === 'undetermined';
    return {
      icon: 'location-outline',
      title: 'Turn on location to find it',
      message: 'Your exact position never leaves this phone.',
      action: canAsk
        ? { title: 'Continue', onPress: () => ask() }
        : { title: 'Settings', onPress: () => openSettings() },
    };
  }
  if (isSearching)
    return { title: 'Finding the water', message: 'It’s quickest with a clear view of the sky.' };
  if (isMapped) {
    const message =
      'The smallest creeks aren’t mapped. Tap any river’s line on the Map to see what is known.';
    return { icon: 'water-outline', title: 'No mapped water near you', message };
  }
  const message = 'It needs a signal the first time, and covers the lower 48 states.';
  return { icon: 'map-outline', title: 'No river map for this place', message };
}

/** The sheet for the water that the user stands at, until that is found. Its props are from `useWaterHere`. */
export function NoWaterHere({ onClose, ...search }) {
  return (
    <Sheet overMap title="The water where you are" scroll={false} onClose={onClose}>
      <StateView {...stateOf(search)} />
    </Sheet>
  );
}
