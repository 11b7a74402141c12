import { Text } from '../ui/Text.js';

export function FinePrint() {
  return (
    <Text variant="caption" color="muted">
      Gauge data is provisional. Verify conditions at the water.
    </Text>
  );
}
