import { Fragment, memo } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme.js';

// A smaller dot's halo can hardly be seen, and there are thousands of them to paint.
const HALO_FROM_RADIUS = 3.5;

const haloOf = (radius) => Math.min(1.75, radius / 4);

const Dots = memo(function Dots({ path, radius, color, testID }) {
  return <Path d={path} stroke={color} strokeWidth={2 * radius} testID={testID} />;
});

/** Marker layers, each a disc of color on a halo, with a hole once its reading is stale. */
export function Markers({ markers }) {
  const theme = useTheme();
  return markers.map(({ key, name, flowClass, hollow, radius, path }) => (
    <Fragment key={key}>
      {radius >= HALO_FROM_RADIUS && <Dots path={path} radius={radius + haloOf(radius)} color={theme.card} />}
      <Dots path={path} radius={radius} color={theme.flow[flowClass]} testID={`markers-${name}`} />
      {hollow && <Dots path={path} radius={radius * 0.58} color={theme.card} />}
    </Fragment>
  ));
}

/** Rings around marker layers. Drawn beneath them, so that a ring never hides a neighbor's color. */
export function Rings({ rings }) {
  const theme = useTheme();
  return rings.map(({ key, radius, path }) => (
    <Dots
      key={key}
      path={path}
      radius={radius + haloOf(radius) + 1.6}
      color={theme.ink}
      testID="rising-rings"
    />
  ));
}

/** Flood layers: warning triangles, in outline once the flood is only the last thing known. */
export function FloodMarks({ floods }) {
  const { card, floodMark, onFloodMark } = useTheme();
  return floods.map(({ name, hollow, radius, path, signPath }) => (
    <Fragment key={name}>
      <Path d={path} stroke={card} strokeWidth={radius / 5 + 2 * haloOf(radius)} />
      <Path
        testID={`marks-${name}`}
        d={path}
        fill={hollow ? card : floodMark}
        stroke={floodMark}
        strokeWidth={radius / 5}
      />
      <Path d={signPath} stroke={hollow ? floodMark : onFloodMark} strokeWidth={radius / 4.5} />
    </Fragment>
  ));
}
