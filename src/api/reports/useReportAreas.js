import { useMemo } from 'react';
import { widenToWholeDegrees } from '../../../rules/geo.js';
import { areasOf } from '../../../rules/reports/lists.js';
import { SECOND } from '../../../rules/time.js';
import { lastMapList } from './loadedLists.js';
import { boxReportsResource } from './resources.js';
import { useReportList } from './useReportList.js';

// Panning back and forth asks for nothing twice.
const FRESH_FOR = 30 * SECOND;
const NO_BOX = [0, 0, 0, 0];

/** `[{lat, lon, label, count}]` for the Map's view. A null `box` asks for nothing. */
export function useReportAreas(box) {
  const { reports } = useReportList(boxReportsResource(widenToWholeDegrees(box ?? NO_BOX), FRESH_FOR), {
    enabled: Boolean(box),
    chooseList: (queryClient, own) => own ?? lastMapList(queryClient),
  });
  return useMemo(() => areasOf(reports), [reports]);
}
