import { StateView } from '../ui/StateView.js';

export function GaugesUnavailable({ onRetry, style }) {
  return (
    <StateView
      icon="cloud-offline-outline"
      title="Gauge data unavailable, retry"
      message="Nothing is saved on this phone yet. Creekword keeps trying."
      action={{ title: 'Retry', onPress: () => onRetry() }}
      style={style}
    />
  );
}
