// The gauge answers, each built and compressed once for a snapshot.
import memoizeOne from 'memoize-one';
import pLimit from 'p-limit';
import { encodeCatalog, encodeLatest } from '../../../rules/gauges/columns.js';
import { toWireGauge } from '../../../rules/gauges/schemas.js';
import { MAX_CHART_DAYS } from '../../../rules/gauges/slots.js';
import { DAY, floorTo, HOUR, toIso } from '../../../rules/time.js';
import { readNormals } from '../../db/normals.js';
import { Problem } from '../../lib/errors.js';
import { letRequestsIn } from '../../lib/letRequestsIn.js';
import { packAnswer } from '../../lib/packAnswer.js';
import { localDaysIn, oncePerZone, onDay } from './localDays.js';
import { underId } from './twinIds.js';

// As far as a forecast is drawn.
const NORMALS_AHEAD = 7 * DAY;
const WIDE_FROM_DEGREES = 20;
// A low memLevel makes short blocks, so each column of an answer gets a code table of its own.
const FOR_COLUMNS = { level: 9, memLevel: 4 };

const isWide = ([west, , east]) => (west <= east ? east - west : east - west + 360) >= WIDE_FROM_DEGREES;

/** Gives `gauge => [{start, monthDay}]`: the local days that its charts can show. */
const chartDaysAt = memoizeOne((hour) =>
  oncePerZone((zone) => {
    const days = localDaysIn(zone, { from: hour - (MAX_CHART_DAYS + 1) * DAY, to: hour + NORMALS_AHEAD });
    return days.map(({ start, monthDay }) => ({ start: toIso(start), monthDay }));
  }),
);

export const noSuchGauge = (siteId) => new Problem('notFound', `There is no live gauge ${siteId}.`);

export function createGaugeAnswers({ pool, responseCache, settings: { notice }, now, snapshot }) {
  // A box around the country is megabytes, so hundreds built at once would fill the memory.
  const inTurn = pLimit(1);

  async function answer(name, build, { versionOf = ({ version }) => version, gzipOptions } = {}) {
    const current = await snapshot.read();
    const version = versionOf(current);
    return responseCache.get(`gauges:${version}:${name}`, {
      version: () => version,
      build: async () => packAnswer(await build(current), gzipOptions),
    });
  }

  const boxAnswer = (box) =>
    answer(`box:${box}`, (current) => ({
      fetchedAt: toIso(current.fetchedAt),
      notice,
      gauges: current.inBox(box).map(toWireGauge),
    }));

  async function normalsOf(gauge) {
    const { siteId } = gauge.series.flow ?? gauge;
    const normals = (await readNormals(pool, [siteId])).get(siteId);
    const days = chartDaysAt(floorTo(now(), HOUR))(gauge).map(({ start, monthDay }) => {
      const { p25 = null, p50 = null, p75 = null } = onDay(normals, monthDay) ?? {};
      return { start, p25, p50, p75 };
    });
    return days.some((day) => day.p50 !== null) ? days : [];
  }

  return {
    catalog: () =>
      answer(
        'catalog',
        ({ gauges, catalogFetchedAt }) => encodeCatalog({ gauges, fetchedAt: catalogFetchedAt }),
        { versionOf: ({ catalogVersion }) => catalogVersion, gzipOptions: FOR_COLUMNS },
      ),

    latest: () =>
      answer(
        'latest',
        async ({ gauges, fetchedAt }) => {
          await letRequestsIn();
          const latest = encodeLatest({ gauges, fetchedAt, notice });
          await letRequestsIn();
          return latest;
        },
        { gzipOptions: FOR_COLUMNS },
      ),

    inBox: (box) => (isWide(box) ? inTurn(() => boxAnswer(box)) : boxAnswer(box)),

    detail: (siteId) =>
      answer(`site:${siteId}`, async ({ bySiteId }) => {
        const gauge = bySiteId.get(siteId);
        if (!gauge) throw noSuchGauge(siteId);
        return {
          fetchedAt: toIso(gauge.fetchedAt),
          notice,
          gauge: toWireGauge(underId(siteId, gauge)),
          twins: gauge.twins,
          flowSiteId: gauge.series.flow?.siteId ?? null,
          normals: await normalsOf(gauge),
        };
      }),
  };
}
