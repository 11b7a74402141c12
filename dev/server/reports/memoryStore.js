import pLimit from 'p-limit';
import { boxContains } from '../../../rules/geo.js';
import { FLAGS_TO_HIDE } from '../../../rules/reports/expiry.js';

/** Stands in for server/db/reports.js, and forgets everything when the process ends. */
export function createMemoryStore() {
  const reports = new Map();
  const posts = new Map();
  const flaggers = new Set();
  const inTurn = pLimit(1);

  const listShown = ({ since, limit }, isWanted) =>
    [...reports.values()]
      .filter((report) => report.createdAt >= since && report.flagCount < FLAGS_TO_HIDE && isWanted(report))
      .sort((a, b) => b.createdAt - a.createdAt)
      .slice(0, limit);

  const store = {
    asAuthor: (_authorHash, work) => inTurn(() => work(store)),
    find: (id) => reports.get(id) ?? null,
    findPost: (id) => posts.get(id) ?? null,
    postsBy: (authorHash) => [...posts.values()].filter((post) => post.authorHash === authorHash),
    listForSites: (siteIds, range) => listShown(range, (report) => siteIds.includes(report.siteId)),
    listInBox: (box, range) =>
      listShown(range, ({ areaLat, areaLon }) => boxContains(box, { lat: areaLat, lon: areaLon })),
    versionOfBox: (box, range) => JSON.stringify(store.listInBox(box, range)),
    remove: (id) => reports.delete(id),

    areasInBox(box, { since }) {
      const areas = new Map();
      for (const { areaLat, areaLon, createdAt } of store.listInBox(box, { since })) {
        const key = `${areaLat},${areaLon}`;
        if (!areas.has(key)) areas.set(key, { areaLat, areaLon, count: 0, newestAt: createdAt });
        areas.get(key).count++;
      }
      return [...areas.values()];
    },

    insert(report) {
      if (posts.has(report.id)) return false;
      posts.set(report.id, report);
      reports.set(report.id, report);
      return true;
    },

    addWeather(id, weather) {
      if (reports.has(id)) reports.get(id).weather ??= weather;
    },

    addFlag(id, flaggerHash, addressByte = null) {
      const marks = [flaggerHash, addressByte].filter((mark) => mark !== null).map((mark) => `${id} ${mark}`);
      if (marks.some((mark) => flaggers.has(mark)) || !reports.has(id)) return;
      for (const mark of marks) flaggers.add(mark);
      reports.get(id).flagCount++;
    },
  };
  return store;
}
