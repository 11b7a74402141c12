import { View } from 'react-native';
import { useTheme } from '../ui/theme.js';

/** A gauge's color as on the map: hollow once the reading is stale. */
export function ClassDot({ condition, size = 12 }) {
  const color = useTheme().flow[condition.flowClass];
  const fill =
    condition.freshness === 'stale' ? { borderWidth: 2.5, borderColor: color } : { backgroundColor: color };
  return <View style={[{ width: size, height: size, borderRadius: size / 2 }, fill]} />;
}
