import { gaugeReportsResource } from './resources.js';
import { useFlagReport } from './useFlagReport.js';
import { useReportList } from './useReportList.js';

/** A gauge's reports: the `list` that `GaugeReports` draws. */
export function useGaugeReports(siteId) {
  const list = useReportList(gaugeReportsResource(siteId));
  const reports = list.reports.filter((report) => report.siteId === siteId);
  return { ...list, reports, flag: useFlagReport() };
}
