import { useMemo } from 'react';
import { widenToWholeDegrees } from '../../../rules/geo.js';
import { areasOf } from '../../../rules/reports/lists.js';
import { SECOND } from '../../../rules/time.js';
import { useCore } from '../services/context.js';
import { newestBoxList } from './newestBoxList.js';
import { boxReportsResource } from './resources.js';
import { useReportList } from './useReportList.js';

// Panning back and forth asks for nothing twice.
const FRESH_FOR = 30 * SECOND;
const NO_BOX = [0, 0, 0, 0];

const isMapView = ([west, , east]) => west !== east;

/** `[{lat, lon, label, count}]` for the Map's view. A null `box` asks for nothing. */
export function useReportAreas(box) {
  const { queryClient } = useCore();
  const { reports } = useReportList(boxReportsResource(widenToWholeDegrees(box ?? NO_BOX), FRESH_FOR), {
    enabled: Boolean(box),
    meanwhile: () => newestBoxList(queryClient, isMapView),
  });
  return useMemo(() => areasOf(reports), [reports]);
}
