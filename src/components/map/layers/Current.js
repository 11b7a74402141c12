// The dashes are drawn once in each of a few positions, and the drawings fade into one another in turn.
// That reads as steady motion, and costs no JavaScript and no repainting from frame to frame.
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme.js';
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

function Dashes({ strokes, size, phase }) {
  const { dash } = useTheme();
  return (
    <Layer size={size} margin={0}>
      {strokes.map(({ key, pace, width, dashedPath }) => (
        <Path
          key={key}
          testID={`dashes-${pace}`}
          d={dashedPath}
          stroke={dash}
          strokeWidth={0.4 + width * 0.35}
          strokeLinecap="butt"
          strokeLinejoin="bevel"
          strokeDasharray={[DASH_SHARE * SPACING_DP[pace], (1 - DASH_SHARE) * SPACING_DP[pace]]}
          strokeDashoffset={(1 - phase / PHASES.length) * SPACING_DP[pace]}
        />
      ))}
    </Layer>
  );
}

/** Dashes on every river that runs. They travel downstream while `moving`. */
export const Current = memo(function Current({ rivers, size, moving }) {
  const strokes = rivers.strokes.filter((stroke) => stroke.dashedPath !== '');
  if (strokes.length === 0) return null;
  if (!moving) return <Dashes strokes={strokes} size={size} phase={0} />;
  return PHASES.map((phase) => (
    <Animated.View key={phase} testID="current-phase" style={PHASE_STYLES[phase]}>
      <Dashes strokes={strokes} size={size} phase={phase} />
    </Animated.View>
  ));
});
