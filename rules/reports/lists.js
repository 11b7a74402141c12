// The server's lists of reports, as this phone shows them.
import { seenAt } from './delay.js';
import { isExpired, isShown } from './expiry.js';
import { deadlineOf, findAction, wasShared } from './outbox.js';
import { reportSchema } from './schemas.js';

const lateWeather = (outbox, id) => findAction(outbox, 'weather', id)?.weather ?? null;

const asWaitingReport = (post, outbox) => ({
  ...post.draft,
  weather: post.draft.weather ?? lateWeather(outbox, post.draft.id),
  areaLabel: null,
  cfs: null,
  heightFt: null,
  flagCount: 0,
  createdAt: Date.parse(post.at),
  isOwn: true,
  waitingUntil: deadlineOf(post),
});

/** The reports that the user has flagged or deleted. */
export const hiddenReportIds = ({ actions }) =>
  actions.filter(({ kind }) => kind !== 'weather').map(({ id }) => id);

/**
 * The `reports` that the server had at `listedAt`, with the user's own later and waiting ones, and without
 * those that have since expired or that the user has flagged or deleted. Newest first.
 */
export function reportsToShow({ reports, listedAt }, outbox, now) {
  const hiddenIds = new Set(hiddenReportIds(outbox));
  const sharedSince = outbox.shared
    .filter(({ at }) => Date.parse(at) >= listedAt)
    .map(({ report }) => reportSchema.parse(report));
  const shared = [...sharedSince, ...reports].map((report) => ({
    ...report,
    weather: report.weather ?? lateWeather(outbox, report.id),
    isOwn: wasShared(outbox, report.id),
    waitingUntil: null,
  }));
  const waiting = outbox.posts.map((post) => asWaitingReport(post, outbox));
  const byId = new Map([...shared, ...waiting].map((each) => [each.id, each]));
  return [...byId.values()]
    .filter((report) => isShown(report, now) && !hiddenIds.has(report.id))
    .sort((a, b) => seenAt(b) - seenAt(a));
}

/** A gauge's name says more than a state's. Only the server labels an area, so waiting posts have none. */
export function labelOfArea(reports) {
  const labeled = reports.filter((report) => report.areaLabel);
  return (labeled.find((report) => report.siteId) ?? labeled[0])?.areaLabel ?? 'this area';
}

/** One `{lat, lon, label, count}` for each area that has reports. */
export function areasOf(reports) {
  const groups = new Map();
  for (const report of reports) {
    const key = `${report.areaLat},${report.areaLon}`;
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(report);
  }
  return [...groups.values()].map((group) => ({
    lat: group[0].areaLat,
    lon: group[0].areaLon,
    label: labelOfArea(group),
    count: group.length,
  }));
}

/** `areas` from a list that was cut short, with the server's `counted` areas filled in. */
export function withCountedAreas(areas, counted, now) {
  const byCell = new Map(areas.map((area) => [`${area.lat},${area.lon}`, area]));
  for (const { areaLat: lat, areaLon: lon, count, newestAt } of counted) {
    if (!isExpired({ createdAt: newestAt }, now)) byCell.set(`${lat},${lon}`, { lat, lon, count });
  }
  return [...byCell.values()];
}
