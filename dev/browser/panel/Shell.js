import { useSyncExternalStore } from 'react';
import { pageSettings } from '../pageSettings.js';
import { Desk } from './Desk.js';
import { Drawer } from './Drawer.js';
import './panel.css';

const roomForBoth = window.matchMedia('(min-width: 780px)');

function onRoomChange(listener) {
  roomForBoth.addEventListener('change', listener);
  return () => roomForBoth.removeEventListener('change', listener);
}

/** Puts the dev panel beside the app in a wide window, and behind a handle in a narrow one. */
export function Shell({ children: app }) {
  const wide = useSyncExternalStore(onRoomChange, () => roomForBoth.matches);
  if (!pageSettings.panel || window.frameElement) return app;
  if (wide) return <Desk />;
  return (
    <>
      {app}
      <Drawer />
    </>
  );
}
