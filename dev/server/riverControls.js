// The dev panel's routes that move a river, issue a warning and fetch the pushes that follow.
// They change only the stand-in feeds, and then run the server's own jobs early.
import { setTimeout as sleep } from 'node:timers/promises';
import { json, Router } from 'express';
import { z } from 'zod';
import { headlineOf } from '../../rules/gauges/condition.js';
import { readNumber } from '../../rules/gauges/rangeForm.js';
import { HOUR, SECOND } from '../../rules/time.js';
import { formatMeasure, MEASURES, US_UNITS } from '../../rules/units.js';
import { Problem } from '../../server/lib/errors.js';
import { parse } from '../../server/routes/parse.js';
import { ACCESS_TOKEN } from './feeds/push.js';
import { STEERING_PATH } from './feeds/steering.js';
import { depthFt } from './world/sample/hydrographs.js';

const MOVES = {
  up: { flow: (cfs) => cfs * 1.25 || 10, height: (feet) => feet + 1 },
  down: { flow: (cfs) => cfs / 1.25, height: (feet) => feet - 1 },
};

const changeSchema = z
  .object({ move: z.enum(Object.keys(MOVES)), to: z.string(), warning: z.boolean() })
  .partial();

const hundredths = (value) => Math.round(value * 100) / 100;

function targetOf({ param, value }, { move, to = '' }) {
  if (move) return hundredths(MOVES[move][param](value));
  const typed = readNumber(to, MEASURES[param].unit(US_UNITS));
  if (typed.error || typed.value === null) throw new Problem('badInput', typed.error ?? 'Type a number.');
  return typed.value;
}

/** The height moves with the flow. */
function readingAt({ latestCfs, latestHeightFt }, param, value) {
  if (param === 'height' || latestHeightFt === null) return { [param]: value };
  return { flow: value, height: hundredths(latestHeightFt + depthFt(value) - depthFt(latestCfs)) };
}

export function riverControls({ app, settings }) {
  // With --live, PUSH_URL is Expo's own.
  const isStandIn = settings.expoAccessToken === ACCESS_TOKEN;

  const steer = (action, ...args) =>
    fetch(new URL(`${STEERING_PATH}/${action}`, settings.pushUrl), {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(args),
    });

  async function moveRiver(gauge, change) {
    const headline = headlineOf(gauge);
    if (!headline) throw new Problem('badInput', 'This gauge has no reading to move.');
    const value = targetOf(headline, change);
    const reading = { ...readingAt(gauge, headline.param, value), holds: true };
    async function publish() {
      await steer('addReading', gauge.siteId, reading);
      await app.schedule.runNow(`${app.domain.networks.of(gauge).id}Latest`);
    }
    // A range needs two readings, and feeds give their times in whole seconds.
    await Promise.all([publish(), sleep(1.2 * SECOND)]);
    await publish();
    return `It now reads ${formatMeasure(headline.param, value, US_UNITS)}.`;
  }

  async function setWarning({ lat, lon }, isIssued) {
    // Each is a new event, or only the first would be told.
    const number = String(Math.floor(Date.now() / SECOND) % 10_000).padStart(4, '0');
    const VTEC = [`/O.NEW.KDEV.FF.W.${number}.000000T0000Z-000000T0000Z/`];
    const warning = { event: 'Flash Flood Warning', ends: Date.now() + 4 * HOUR, parameters: { VTEC } };
    await steer('setAlerts', { lat, lon }, isIssued ? [warning] : []);
    await app.schedule.runNow('floodAlerts');
    return isIssued ? 'A Flash Flood Warning is in force.' : 'No warning is in force.';
  }

  return Router()
    .patch('/rivers/:siteId', json(), async (request, response) => {
      if (!isStandIn) throw new Problem('forbidden', 'Only sample and replayed rivers can be changed.');
      const { warning, ...change } = parse(changeSchema, request.body);
      const gauge = await app.domain.gauges.find(request.params.siteId);
      if (!gauge) throw new Problem('notFound', 'There is no such gauge.');
      const note = await (warning === undefined ? moveRiver(gauge, change) : setWarning(gauge, warning));
      response.json({ note });
    })
    .get('/pushes', async (request, response) => {
      const query = new URLSearchParams(request.query);
      response.json(isStandIn ? await (await fetch(`${settings.pushUrl}/delivered?${query}`)).json() : []);
    });
}
