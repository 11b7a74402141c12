import { useContext, useImperativeHandle, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { highlightOf } from '../../../rules/map/rivers.js';
import { buildPassingScene, buildScene } from '../../../rules/map/scene.js';
import { Current } from './layers/Current.js';
import { Gauges, PassingGauges } from './layers/Gauges.js';
import { Rivers, useRivers } from './layers/Rivers.js';
import { PassingView } from './motion.js';
import { useReducedMotion } from './useReducedMotion.js';

/** Fills in the gauges that a gesture brings into view. Rivers and labels ride along until it ends. */
function Passing({ inputs }) {
  const view = useContext(PassingView);
  const scene = useMemo(() => view && buildPassingScene({ ...inputs, view }), [inputs, view]);
  return scene && <PassingGauges scene={scene} />;
}

/**
 * Today's layers for a view. `inputs` go to `buildScene`, and `creek` is highlighted. Its ref is the scene, which
 * taps are judged against.
 */
export function LiveScene({ ref, view, inputs, tiles, creek, visible }) {
  const { fontScale } = useWindowDimensions();
  const reducedMotion = useReducedMotion();
  const scene = useMemo(() => buildScene({ ...inputs, view, fontScale }), [inputs, view, fontScale]);
  const highlight = useMemo(() => creek && highlightOf(creek, tiles, view), [creek, tiles, view]);
  const rivers = useRivers({ tiles, view, gauges: inputs.gauges, now: inputs.now });
  useImperativeHandle(ref, () => scene, [scene]);

  return (
    <>
      <Rivers rivers={rivers} />
      <Current rivers={rivers} flowing={visible && !reducedMotion} />
      <Passing inputs={inputs} />
      <Gauges scene={scene} highlight={highlight} />
    </>
  );
}
