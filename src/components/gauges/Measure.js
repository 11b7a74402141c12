import { measureParts } from '../../../rules/units.js';
import { Text } from '../ui/Text.js';

/** A number with its unit in smaller type. */
export function Measure({ param, value, units, variant = 'figure', unitVariant = 'caption', color, style }) {
  const { number, unit } = measureParts(param, value, units);
  return (
    <Text variant={variant} color={color} tabular style={style}>
      {number}
      <Text variant={unitVariant} color="muted" style={{ letterSpacing: 0 }}>
        {` ${unit}`}
      </Text>
    </Text>
  );
}
