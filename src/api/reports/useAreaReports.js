import { boxContains } from '../../../rules/geo.js';
import { useCore } from '../services/context.js';
import { newestBoxList } from './newestBoxList.js';
import { boxReportsResource } from './resources.js';
import { useFlagReport } from './useFlagReport.js';
import { useReportList } from './useReportList.js';

/** One 0.05° area's reports, at once from what the Map has loaded. */
export function useAreaReports({ lat, lon }) {
  const { queryClient } = useCore();
  const list = useReportList(boxReportsResource([lon, lat, lon, lat]), {
    meanwhile: () => newestBoxList(queryClient, (box) => boxContains(box, { lat, lon })),
  });
  const reports = list.reports.filter((report) => report.areaLat === lat && report.areaLon === lon);
  return { ...list, reports, flag: useFlagReport() };
}
