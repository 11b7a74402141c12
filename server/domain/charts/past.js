// Charts from before the store's 31 days are fetched when someone asks for one.
import { chooseSeries } from '../../../rules/gauges/readings.js';
import { spanOf } from '../../../rules/gauges/slots.js';
import { MAIN_PARAMS, PARAMS, perParam } from '../../../rules/parameters.js';
import { DAY, QUARTER_HOUR, SECOND } from '../../../rules/time.js';
import { readSite } from '../../db/gauges.js';
import { deletePastChartsBefore, readPastChart, savePastChart } from '../../db/pastCharts.js';
import { refuseShortAnswer } from '../../lib/errors.js';
import { createReadThrough } from '../../lib/readThrough.js';
import { noSuchGauge } from '../gauges/answers.js';
import { heightUnder } from '../gauges/twinIds.js';
import { toChartSlots } from './answer.js';

const LONGEST_WAIT = 6 * SECOND;
const KEEP_UNASKED = 14 * DAY;

const countValues = (slots) =>
  MAIN_PARAMS.flatMap((param) => slots[param]).filter((value) => value !== null).length;

export function createPastCharts({ pool, networks, logger, now, signal }) {
  async function load({ siteId, frame }, { background }) {
    const site = await readSite(pool, siteId);
    const idsOf = (param) => site.seriesIds[param] ?? [];
    const series = PARAMS.flatMap((param) => idsOf(param).map((seriesId) => ({ siteId, param, seriesId })));
    const fetchedAt = now();
    const byId = await networks.of(site).readings(series, spanOf(frame), background ? 'fill' : 'view');

    // In the past, another of the site's series may have been at work.
    const readingsOf = (param) => byId.get(chooseSeries(idsOf(param), (id) => byId.get(id)?.at(-1)?.t)) ?? [];
    const slots = toChartSlots(perParam(readingsOf), frame);
    const before = await readPastChart(pool, siteId, frame);
    refuseShortAnswer(site.source, 'series', {
      got: byId.size,
      expected: before && countValues(before.slots) && 1,
    });
    await savePastChart(pool, siteId, frame, { slots, fetchedAt });
  }

  const throughFor = ({ allowance }) =>
    createReadThrough({
      what: 'A past chart',
      read: ({ siteId, frame }) => readPastChart(pool, siteId, frame),
      load,
      keepMs: ({ slots }) => (countValues(slots) > 0 ? DAY : QUARTER_HOUR),
      waitMs: LONGEST_WAIT,
      allowance,
      logger,
      now,
      signal,
    });
  const throughs = new Map(networks.all.map((network) => [network.name, throughFor(network)]));
  const read = ({ siteId, source }, frame, caller) => throughs.get(source).require({ siteId, frame }, caller);

  return {
    /** `{slots, fetchedAt, site}`. `gauge` is undefined for a site that is no longer live. */
    async read(siteId, gauge, frame, caller) {
      const site = gauge ?? (await readSite(pool, siteId));
      if (!site) throw noSuchGauge(siteId);
      const flow = gauge?.series.flow;
      const lender = flow && flow.siteId !== site.siteId ? [flow] : [];
      const [own, lent] = await Promise.all([site, ...lender].map((one) => read(one, frame, caller)));
      const slots = {
        ...own.slots,
        ...(gauge && { height: own.slots.height.map((feet) => heightUnder(siteId, gauge, feet)) }),
        ...(lent && { flow: lent.slots.flow, provisional: true }),
      };
      return { slots, fetchedAt: own.fetchedAt, site };
    },

    purge: (time) => deletePastChartsBefore(pool, time - KEEP_UNASKED),
  };
}
