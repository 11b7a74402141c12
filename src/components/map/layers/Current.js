// The dashes are drawn once in each of a few positions, and the drawings fade into one another in turn.
// That reads as steady motion, and costs no JavaScript and no repainting from frame to frame.
import { memo, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { LAYERS } from '../../../../rules/map/layers.js';
import { RIVER_UNITS_PER_DP as DP } from '../../../../rules/map/riverTracer.js';
import { useTheme } from '../../ui/theme.js';
import { FollowMap } from '../motion.js';
import { Layer } from './Layer.js';

const PHASES = [0, 1, 2, 3];
const CYCLE_MS = 1000;

// A dash travels one spacing in each cycle, so wider spacing is faster water.
const SPACING_DP = { slow: 10, usual: 16, fast: 28 };
const DASH_SHARE = 0.4;

// Neighbors overlap at more than half strength, or the water would flicker between them.
const TAKE_TURNS = css.keyframes({
  '0%': { opacity: 1 },
  '12.5%': { opacity: 0.75 },
  '25%': { opacity: 0 },
  '75%': { opacity: 0 },
  '87.5%': { opacity: 0.75 },
  '100%': { opacity: 1 },
});

const turnOf = (phase) => ({
  animationName: TAKE_TURNS,
  animationDuration: CYCLE_MS,
  animationDelay: (phase / PHASES.length - 1) * CYCLE_MS,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
});

const PHASE_STYLES = PHASES.map((phase) => [StyleSheet.absoluteFill, turnOf(phase)]);

const Dashes = memo(function Dashes({ rivers, phase }) {
  const { dash } = useTheme();
  const strokes = rivers?.strokes.filter((stroke) => stroke.dashedPath !== '') ?? [];
  if (strokes.length === 0) return null;
  return (
    <Layer view={rivers.view} {...LAYERS.dashes} unitsPerDp={DP}>
      {strokes.map(({ key, pace, width, dashedPath }) => {
        const spacing = SPACING_DP[pace] * DP;
        return (
          <Path
            key={key}
            testID={`dashes-${pace}`}
            d={dashedPath}
            stroke={dash}
            strokeWidth={(0.4 + width * 0.35) * DP}
            strokeLinecap="butt"
            strokeLinejoin="bevel"
            strokeDasharray={[DASH_SHARE * spacing, (1 - DASH_SHARE) * spacing]}
            strokeDashoffset={(1 - phase / PHASES.length) * spacing}
          />
        );
      })}
    </Layer>
  );
});

/** The `value` of the frame before, and null in the first. */
function useFrameBehind(value) {
  const [behind, setBehind] = useState(null);
  useEffect(() => {
    if (value === behind) return;
    const frame = requestAnimationFrame(() => setBehind(value));
    return () => cancelAnimationFrame(frame);
  }, [value, behind]);
  return behind;
}

/** Painted in one frame, the four drawings would stall the map, so each waits for the one before. */
function MovingDashes({ rivers }) {
  const first = useFrameBehind(rivers);
  const second = useFrameBehind(first);
  const third = useFrameBehind(second);
  const fourth = useFrameBehind(third);
  return [first, second, third, fourth].map((drawn, phase) => (
    <Animated.View key={phase} testID="current-phase" style={PHASE_STYLES[phase]}>
      <Dashes rivers={drawn} phase={phase} />
    </Animated.View>
  ));
}

/** Dashes on every river that runs, hidden during a gesture. They travel downstream while `flowing`. */
export const Current = memo(function Current({ rivers, flowing }) {
  if (!rivers?.strokes.some((stroke) => stroke.dashedPath !== '')) return null;
  return (
    <FollowMap view={rivers.view} atRestOnly>
      {flowing ? <MovingDashes rivers={rivers} /> : <Dashes rivers={rivers} phase={0} />}
    </FollowMap>
  );
});
