import { useEffect } from 'react';
import { SECOND } from '../../../rules/time.js';
import { useCore } from '../services/context.js';
import { isForeground, onForegroundChange } from '../services/foreground.js';

const RETRY_EVERY = 15 * SECOND;

/** Works on the outbox at launch, on reconnection, on return to the app, as the logbook opens, and on a timer. */
export function useOutboxUpkeep() {
  const { outbox, connection, logbook } = useCore();
  useEffect(() => {
    // In the background there is no location, and so no telling whether the user has left the area.
    const flush = () => isForeground() && outbox.flush();
    const timer = setInterval(flush, RETRY_EVERY);
    const stops = [
      () => clearInterval(timer),
      connection.onReconnect(flush),
      onForegroundChange(flush),
      logbook.subscribe(({ status }, before) => status !== before.status && flush()),
    ];
    flush();
    return () => stops.forEach((stop) => stop());
  }, [outbox, connection, logbook]);
}
