import { useEffect } from 'react';
import { SECOND } from '../../../rules/time.js';
import { useCore } from '../services/context.js';
import { createSnapshotFiller } from './snapshotFiller.js';

// The first screen goes ahead of a long logbook.
const LOAD_AFTER = 3 * SECOND;

export function useLogbookUpkeep() {
  const core = useCore();
  useEffect(() => {
    const { fill, fillAfresh } = createSnapshotFiller(core);
    const timer = setTimeout(core.logbook.load, LOAD_AFTER);
    const stops = [
      () => clearTimeout(timer),
      core.logbook.subscribe(fill),
      core.clock.ticks.subscribe(fill),
      core.connection.onReconnect(fillAfresh),
    ];
    return () => stops.forEach((stop) => stop());
  }, [core]);
}
