import { areaOf } from '../../../rules/geo.js';
import { useGauges } from '../gauges/useGauges.js';
import { bestListFor } from './loadedLists.js';
import { gaugeReportsResource } from './resources.js';
import { useFlagReport } from './useFlagReport.js';
import { useReportList } from './useReportList.js';

/** A gauge's reports: the `list` that `GaugeReports` draws. */
export function useGaugeReports(siteId) {
  const gauge = useGauges({ enabled: false }).find(siteId);
  const list = useReportList(gaugeReportsResource(siteId), {
    chooseList: (queryClient, own) => bestListFor(queryClient, gauge && areaOf(gauge), own),
  });
  const reports = list.reports.filter((report) => report.siteId === siteId);
  return { ...list, reports, flag: useFlagReport() };
}
