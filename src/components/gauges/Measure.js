import { caveatPrefix } from '../../../rules/gauges/readingWords.js';
import { measureParts } from '../../../rules/units.js';
import { Text } from '../ui/Text.js';

/** A number with its unit, and any caveat such as "over", in smaller type. */
export function Measure({
  param,
  value,
  caveat,
  units,
  variant = 'figure',
  unitVariant = 'caption',
  color,
  style,
}) {
  const { number, unit } = measureParts(param, value, units);
  const small = (words) => (
    <Text variant={unitVariant} color="muted" style={{ letterSpacing: 0 }}>
      {words}
    </Text>
  );
  return (
    <Text variant={variant} color={color} tabular style={style}>
      {caveatPrefix(caveat) !== '' && small(caveatPrefix(caveat))}
      {number}
      {small(` ${unit}`)}
    </Text>
  );
}
