import { useEffect, useState } from 'react';
import { pageSettings } from '../pageSettings.js';
import { Desk } from './Desk.js';
import { Drawer } from './Drawer.js';
import './panel.css';

const roomForBoth = window.matchMedia('(min-width: 780px)');

function WithPanel({ app }) {
  const [wide] = useState(roomForBoth.matches);

  // The app moves into or out of a frame, and its router reads the address only when a page loads.
  useEffect(() => {
    const reload = () => window.location.reload();
    roomForBoth.addEventListener('change', reload);
    return () => roomForBoth.removeEventListener('change', reload);
  }, []);

  if (wide) return <Desk />;
  return (
    <>
      {app}
      <Drawer />
    </>
  );
}

/** Puts the dev panel beside the app in a wide window, and behind a handle in a narrow one. */
export function Shell({ children }) {
  return pageSettings.panel && !window.frameElement ? <WithPanel app={children} /> : children;
}
