// The server's lists of reports, as this phone shows them.
import { seenAt } from './delay.js';
import { isShown } from './expiry.js';
import { deadlineOf, wasShared } from './outbox.js';
import { reportSchema } from './schemas.js';

const asWaitingReport = (post) => ({
  ...post.draft,
  areaLabel: null,
  cfs: null,
  heightFt: null,
  flagCount: 0,
  createdAt: Date.parse(post.at),
  isOwn: true,
  waitingUntil: deadlineOf(post),
});

/**
 * The `reports` that the server had at `listedAt`, with the user's own later and waiting ones, and without
 * those that have since expired or that the user has flagged or deleted. Newest first.
 */
export function reportsToShow({ reports, listedAt }, outbox, now) {
  const hiddenIds = new Set(outbox.errands.map(({ id }) => id));
  const sharedSince = outbox.shared
    .filter(({ at }) => Date.parse(at) >= listedAt)
    .map(({ report }) => reportSchema.parse(report));
  const shared = [...sharedSince, ...reports].map((report) => ({
    ...report,
    isOwn: wasShared(outbox, report.id),
    waitingUntil: null,
  }));
  const byId = new Map([...shared, ...outbox.posts.map(asWaitingReport)].map((each) => [each.id, each]));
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
