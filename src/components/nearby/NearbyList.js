import { nearbyReach } from '../../../rules/gauges/nearby.js';
import { GaugesUnavailable } from '../gauges/GaugesUnavailable.js';
import { WATER_HERE } from '../map/PlaceRow.js';
import { StateView } from '../ui/StateView.js';
import { NearbyRows } from './NearbyRows.js';

const PRIVACY = 'Distances are worked out on this phone. Your exact position never leaves it.';

/** The nearby gauges, or why there are none to show. Other props go to NearbyRows. */
export function NearbyList({ lists, location, status, onRetry, ...list }) {
  const { permission, fix, ask, openSettings } = location;

  if (permission?.status === 'undetermined') {
    const action = { title: 'Continue', onPress: () => ask() };
    return (
      <StateView
        icon="navigate-outline"
        title="See what’s flowing near you"
        message={PRIVACY}
        action={action}
      />
    );
  }
  if (permission?.status === 'denied') {
    const action = { title: 'Settings', onPress: () => openSettings() };
    return (
      <StateView
        icon="location-outline"
        title="Turn on location to see nearby gauges"
        message={PRIVACY}
        action={action}
      />
    );
  }
  if (!fix)
    return <StateView title="Finding your location" message="It’s quickest with a clear view of the sky." />;
  if (status === 'error') return <GaugesUnavailable onRetry={onRetry} />;
  if (status === 'loading') return <StateView title="Loading gauges" />;
  if (lists.danger.length + lists.flowing.length + lists.leftOut === 0) {
    return (
      <StateView
        icon="water-outline"
        title={`No flowing gauges within ${nearbyReach(list.units)}`}
        message="The Map also shows gauges that are dry, iced over or farther away."
        action={{ title: WATER_HERE.title, variant: 'soft', onPress: () => list.onOpenWaterHere() }}
      />
    );
  }
  return <NearbyRows lists={lists} from={fix} {...list} />;
}
