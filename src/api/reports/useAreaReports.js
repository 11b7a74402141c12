import { bestListFor } from './loadedLists.js';
import { boxReportsResource } from './resources.js';
import { useFlagReport } from './useFlagReport.js';
import { useReportList } from './useReportList.js';

/** One 0.05° area's reports, at once from what the Map has loaded. */
export function useAreaReports({ lat, lon }) {
  const list = useReportList(boxReportsResource([lon, lat, lon, lat]), {
    chooseList: (queryClient, own) => bestListFor(queryClient, { lat, lon }, own),
  });
  const reports = list.reports.filter((report) => report.areaLat === lat && report.areaLon === lon);
  return { ...list, reports, flag: useFlagReport() };
}
