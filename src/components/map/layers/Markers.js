import { Fragment, memo } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme.js';

const haloOf = (radius) => Math.min(1.75, radius / 4);

const Dots = memo(function Dots({ path, radius, color, testID }) {
  return <Path d={path} stroke={color} strokeWidth={2 * radius} testID={testID} />;
});

/** Marker layers, each a disc of color on a halo, with a hole once its reading is stale. */
export function Markers({ markers }) {
  const theme = useTheme();
  return markers.map(({ name, key = name, flowClass, hollow, radius, path }) => (
    <Fragment key={key}>
      <Dots path={path} radius={radius + haloOf(radius)} color={theme.card} />
      <Dots path={path} radius={radius} color={theme.flow[flowClass]} testID={`markers-${name}`} />
      {hollow && <Dots path={path} radius={radius * 0.58} color={theme.card} />}
    </Fragment>
  ));
}

/** Rings around marker layers. Drawn beneath them, so that a ring never hides a neighbor's color. */
export function Rings({ rings }) {
  const theme = useTheme();
  return rings.map(({ name, key = name, radius, path }) => (
    <Dots
      key={key}
      path={path}
      radius={radius + haloOf(radius) + 1.6}
      color={theme.ink}
      testID="rising-rings"
    />
  ));
}
