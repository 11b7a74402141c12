import { useMemo, useState } from 'react';
import { countryCamera, isSameCamera, viewOf } from '../../../rules/map/camera.js';

const unlessSame = (next) => (current) => (current && isSameCamera(current, next) ? current : next);

/**
 * Where a `MapCanvas` last came to rest, starting at `opening` or else on the whole country. `view` is null
 * until there is a size.
 */
export function useViewport(opening, { ready = true } = {}) {
  const [size, setSize] = useState(null);
  const [camera, setCamera] = useState(opening);
  const [command, setCommand] = useState(null);

  const actions = useMemo(() => {
    const onSettle = (at) => setCamera(unlessSame(at));
    return {
      onResize: setSize,
      onSettle,
      glideTo: (to) => setCommand({ name: 'glideTo', camera: to }),
      jumpTo(to) {
        setCommand({ name: 'jumpTo', camera: to });
        onSettle(to);
      },
    };
  }, []);

  const view = useMemo(
    () => (ready && size ? viewOf(camera ?? countryCamera(size.width), size) : null),
    [ready, camera, size],
  );
  return { ready, size, camera, view, command, ...actions };
}
