// A gauge answers to the ids of its twins too. Whoever holds such an id has noted heights from that twin's zero,
// so under it every height is given from that zero.
import { raise } from '../../../rules/gauges/twins.js';

export const everyIdOf = (gauge) => [gauge.siteId, ...Object.keys(gauge.twins)];

/** The feet to add to a height under `siteId` to get the gauge's own. */
export const offsetOf = (siteId, gauge) => gauge.twins[siteId]?.heightOffset ?? 0;

export const heightUnder = (siteId, gauge, feet) =>
  offsetOf(siteId, gauge) === 0 ? feet : raise(feet, -offsetOf(siteId, gauge));

export const underId = (siteId, gauge) =>
  siteId === gauge.siteId
    ? gauge
    : { ...gauge, siteId, latestHeightFt: heightUnder(siteId, gauge, gauge.latestHeightFt) };

/** A report is stored under the id that was shown when it was made. */
export function reportUnder(siteId, gauge, report) {
  if (siteId === report.siteId) return report;
  const heightFt = raise(report.heightFt, offsetOf(report.siteId, gauge) - offsetOf(siteId, gauge));
  return { ...report, siteId, heightFt };
}
