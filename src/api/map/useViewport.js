import { useMemo, useState } from 'react';
import { countryCamera, isSameCamera, viewOf } from '../../../rules/map/camera.js';

const useView = (camera, size) =>
  useMemo(() => size && viewOf(camera ?? countryCamera(size.width), size), [camera, size]);

const unlessSame = (next) => (current) => (current && isSameCamera(current, next) ? current : next);

/**
 * Where a `MapCanvas` looks, starting at `opening` or else on the whole country. Scenes are drawn for `view`,
 * which also changes during a long gesture; `settledView` waits for its end. Both are null until there is a size.
 */
export function useViewport(opening, { ready = true } = {}) {
  const [size, setSize] = useState(null);
  const [camera, setCamera] = useState(opening);
  const [settledCamera, setSettledCamera] = useState(opening);
  const [command, setCommand] = useState(null);

  const actions = useMemo(() => {
    function onSettle(at) {
      setCamera(unlessSame(at));
      setSettledCamera(unlessSame(at));
    }
    return {
      onResize: setSize,
      onOutrun: setCamera,
      onSettle,
      glideTo: (to) => setCommand({ name: 'glideTo', camera: to }),
      jumpTo(to) {
        setCommand({ name: 'jumpTo', camera: to });
        onSettle(to);
      },
    };
  }, []);

  const view = useView(camera, ready ? size : null);
  const settledView = useView(settledCamera, ready ? size : null);
  return { ready, size, view, settledCamera, settledView, command, ...actions };
}
