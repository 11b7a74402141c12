import { useEffect, useRef, useState } from 'react';
import { Banners } from './Banners.js';
import { Panel } from './Panel.js';
import { pathOf, useAppPath } from './useAppPath.js';
import { useThemeVariables } from './useThemeVariables.js';

/** The app runs in a frame, so that its window, modals and sheets are all the size of a phone. */
export function Desk() {
  const frame = useRef(null);
  const [firstPath] = useState(pathOf(window.location));
  const appPath = useAppPath(frame);

  useEffect(() => window.history.replaceState(null, '', appPath), [appPath]);

  return (
    <main className="dev-desk" style={useThemeVariables()}>
      <div className="dev-screen">
        <iframe ref={frame} className="dev-phone" title="Creekword" src={firstPath} />
        <Banners />
      </div>
      <Panel appPath={appPath} />
    </main>
  );
}
