// What NOAA's regional lists say of every station: its reading, its flood category and its forecast's peak.
import { hash } from 'node:crypto';
import { STALE_AFTER } from '../../../rules/gauges/condition.js';
import { SILENT_AFTER } from '../../../rules/gauges/readings.js';
import { currentFloodCategory } from '../../../rules/outlook/forecast.js';
import { FLOOD_STAGES } from '../../../rules/outlook/schemas.js';
import { HOUR } from '../../../rules/time.js';
import { readStatusesAfter, readStatusRevision, saveStatuses } from '../../db/noaaStatuses.js';
import { hasValue } from '../../feeds/noaa/points.js';
import { inBatches } from '../../lib/batches.js';
import { isFresh } from '../../lib/freshness.js';

const STATIONS_PER_SAVE = 500;
// A station's own clock may be a little fast. A reading from further ahead would never grow old.
const STATION_CLOCK_SKEW = HOUR;

const NO_STATUS = { category: null, categoryAt: null, crest: null, crestAt: null };
const NO_FLOOD = { floodCategory: null, floodSeenAt: null };
const NO_FLOOD_AHEAD = { forecastCategory: null, forecastPeakAt: null, forecastSeenAt: null };
const NO_FIELDS = { ...NO_FLOOD, ...NO_FLOOD_AHEAD };

const pointOf = ({ t, flow, height }) => ({ t, flow, height });

/** A category stands until a newer reading is judged, so a flood that silences its station is not forgotten. */
function nextStatus(last, entry, fetchedAt) {
  const observed = entry.observed?.t <= fetchedAt + STATION_CLOCK_SKEW ? entry.observed : null;
  const isJudged =
    observed !== null &&
    (observed.floodCategory !== null || (hasValue(observed) && observed.t > last.categoryAt));
  const crest = entry.crest && JSON.stringify(pointOf(entry.crest));
  return {
    observed: observed && pointOf(observed),
    category: isJudged ? observed.floodCategory : last.category,
    categoryAt: isJudged ? observed.t : last.categoryAt,
    crest,
    crestCategory: entry.crest?.floodCategory ?? null,
    crestAt: crest === last.crest ? last.crestAt : fetchedAt,
  };
}

const isCurrent = ({ category, categoryAt }, now) =>
  currentFloodCategory({ floodCategory: category, floodCategoryAt: categoryAt }, now) !== null;

/** Action stage or worse, unless the station has been silent for as long as takes a gauge off the map. */
export const showsFlood = ({ category, categoryAt }, now) =>
  FLOOD_STAGES.includes(category) && now - categoryAt <= SILENT_AFTER;

/** Action stage and up count from 0, now or at the forecast's peak. */
export const urgencyOf = ({ category, crestCategory }) =>
  Math.max(FLOOD_STAGES.indexOf(category), FLOOD_STAGES.indexOf(crestCategory));

function floodNowFields(status, now) {
  if (!showsFlood(status, now)) return NO_FLOOD;
  return { floodCategory: status.category, floodSeenAt: isCurrent(status, now) ? null : status.categoryAt };
}

/** A forecast peak at action stage or worse stands until NOAA withdraws it or judges a reading taken after it. */
function floodAheadFields({ crest, crestCategory, categoryAt, fetchedAt }, now) {
  if (!FLOOD_STAGES.includes(crestCategory)) return NO_FLOOD_AHEAD;
  const peakAt = JSON.parse(crest).t;
  if (categoryAt > peakAt || now - peakAt > SILENT_AFTER) return NO_FLOOD_AHEAD;
  return {
    forecastCategory: crestCategory,
    forecastPeakAt: peakAt,
    forecastSeenAt: isFresh(fetchedAt, STALE_AFTER, now) ? null : fetchedAt,
  };
}

/** NOAA can have two stations at one gauge, and judge or forecast floods at only one. The graver comes first. */
function byGravity(a, b, now) {
  const floodAt = (status) => (showsFlood(status, now) ? FLOOD_STAGES.indexOf(status.category) : -1);
  const isListed = ({ fetchedAt }) => fetchedAt > Math.max(a.fetchedAt, b.fetchedAt) - HOUR;
  const ranks = [
    floodAt,
    isListed,
    ({ crestCategory }) => FLOOD_STAGES.indexOf(crestCategory),
    ({ crest }) => crest !== null,
    (status) => isCurrent(status, now),
  ];
  return ranks.reduce((order, rank) => order || rank(b) - rank(a), 0);
}

/**
 * A status is `{observed, category, categoryAt, crest, crestCategory, crestAt, fetchedAt}`. `crest` is the
 * forecast's peak as JSON text, or null without a forecast, and `crestAt` is when it last changed.
 */
export function createStatuses({ pool, responseCache, now }) {
  let held = { revision: 0, byLid: new Map() };

  const recipe = {
    version: () => readStatusRevision(pool),
    async build(revision) {
      const known = revision < held.revision ? { revision: 0 } : held;
      const byLid = new Map(known.byLid);
      for (const [lid, status] of await readStatusesAfter(pool, known.revision)) byLid.set(lid, status);
      const inFlood = [...byLid].filter(([, status]) => urgencyOf(status) >= 0);
      held = { revision, byLid, inFlood };
      return held;
    },
  };

  /** `byLid`, and `of(gauge)`: its station's status, with the `lid` and whether the category is `current`, or null. */
  async function read() {
    const { byLid, inFlood } = await responseCache.value('noaaStatuses', recipe);
    function of({ lids }) {
      const [lid] = lids
        .filter((each) => byLid.has(each))
        .sort((a, b) => byGravity(byLid.get(a), byLid.get(b), now()));
      return lid ? { lid, current: isCurrent(byLid.get(lid), now()), ...byLid.get(lid) } : null;
    }
    return { byLid, inFlood, of };
  }

  /** `[lid, fields]` for each station with a flood level, reached or forecast. */
  const floodFields = ({ inFlood }) =>
    inFlood.map(([lid, status]) => [
      lid,
      { ...floodNowFields(status, now()), ...floodAheadFields(status, now()) },
    ]);

  return {
    read,

    gaugeFields: {
      version: async () => hash('sha1', JSON.stringify(floodFields(await read()))),
      async of() {
        const statuses = await read();
        const flooding = new Map(floodFields(statuses));
        return (gauge) =>
          (gauge.lids.some((lid) => flooding.has(lid)) && flooding.get(statuses.of(gauge).lid)) || NO_FIELDS;
      },
    },

    /** Stores one region's list, a Map from each station's id to `{observed, crest}`. */
    async takeIn(entries, fetchedAt) {
      const { byLid } = await recipe.build(await recipe.version());
      const rows = [...entries].map(([lid, entry]) => ({
        lid,
        status: nextStatus(byLid.get(lid) ?? NO_STATUS, entry, fetchedAt),
      }));
      for (const batch of inBatches(rows, STATIONS_PER_SAVE)) await saveStatuses(pool, batch, fetchedAt);
    },
  };
}
