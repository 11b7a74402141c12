import { nearbyReach } from '../../../rules/gauges/nearby.js';
import { GaugeList } from '../gauges/GaugeList.js';
import { GaugesUnavailable } from '../gauges/GaugesUnavailable.js';
import { StateView } from '../ui/StateView.js';

const PRIVACY = 'Distances are worked out on this phone. Your exact position never leaves it.';

/** The flowing gauges, or why there are none to show. Other props go to the GaugeList. */
export function NearbyList({ location, status, onRetry, ...list }) {
  const { permission, fix, ask, openSettings } = location;

  if (permission?.status === 'undetermined') {
    const action = { title: 'Allow location', onPress: () => ask() };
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
  if (list.gauges.length === 0) {
    return (
      <StateView
        icon="water-outline"
        title={`No flowing gauges within ${nearbyReach(list.units)}`}
        message="The Map also shows gauges that are dry, iced over or farther away."
      />
    );
  }
  return <GaugeList from={fix} {...list} />;
}
