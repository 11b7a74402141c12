import { useFavoriteChartUpkeep } from './gauges/useSeries.js';
import { useLogbookUpkeep } from './logbook/useLogbookUpkeep.js';
import { useOutlookUpkeep } from './outlook/useOutlookUpkeep.js';
import { useOutboxUpkeep } from './reports/useOutboxUpkeep.js';
import { useRiverUpkeep } from './rivers/useRiverUpkeep.js';

/** The work that goes on whichever screen is open. A component of its own, so that it redraws none. */
export function Upkeep() {
  useFavoriteChartUpkeep();
  useOutlookUpkeep();
  useLogbookUpkeep();
  useOutboxUpkeep();
  useRiverUpkeep();
  return null;
}
