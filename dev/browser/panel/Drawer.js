import { useEffect, useRef } from 'react';
import { setSwitches, useSwitches } from '../switches.js';
import { Banners } from './Banners.js';
import { Panel } from './Panel.js';
import { useAppPath } from './useAppPath.js';
import { useThemeVariables } from './useThemeVariables.js';

/** The handle fits inside the screen margin, where the app puts no control. */
export function Drawer() {
  const dialog = useRef(null);
  const appPath = useAppPath();
  const settingsAsked = useSwitches((switches) => switches.settingsAsked);
  const close = () => dialog.current.close();

  useEffect(() => {
    if (settingsAsked) dialog.current.showModal();
  }, [settingsAsked]);

  return (
    <div style={useThemeVariables()}>
      <Banners />
      <button
        className="dev-handle"
        aria-label="Open the dev panel"
        onClick={() => dialog.current.showModal()}
      />
      <dialog
        ref={dialog}
        className="dev-drawer"
        aria-label="Dev panel"
        onClick={(event) => event.target === dialog.current && close()}
        onClose={() => setSwitches({ settingsAsked: false })}
      >
        <Panel appPath={appPath} onClose={close} />
      </dialog>
    </div>
  );
}
