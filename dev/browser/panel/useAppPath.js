import { useEffect, useState } from 'react';

const CHECK_EVERY_MS = 200;

export const pathOf = ({ pathname, search }) => pathname + search;

/** The address of the app in `frame`, else in this window. No event tells when a router changes it. */
export function useAppPath(frame) {
  const [path, setPath] = useState(pathOf(window.location));
  useEffect(() => {
    const timer = setInterval(() => {
      const location = (frame ? frame.current.contentDocument : document)?.location;
      if (location?.origin === window.location.origin) setPath(pathOf(location));
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [frame]);
  return path;
}
