// A stack with two rivers that read only what a test gives them, and phones that subscribe to them.
import { randomUUID } from 'node:crypto';
import { QUARTER_HOUR } from '../../../rules/time.js';
import { US_UNITS } from '../../../rules/units.js';
import { startGauges } from '../gauges/gaugeStack.js';

export const KLICKITAT = '14113000';
export const WIND = '14128500';
export const PLACE = { lat: 45.76, lon: -121.21 };
export const RANGE = { param: 'flow', low: 800, high: 1200 };
export const ABOVE_1000 = { param: 'flow', value: 1000 };

function createPhone(stack) {
  const key = randomUUID();
  const token = `ExponentPushToken[${randomUUID()}]`;

  async function call(method, body, headers = { 'X-Push-Key': key }) {
    const response = await fetch(`${stack.url}/subscriptions`, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    return { status: response.status, body: response.status === 204 ? null : await response.json() };
  }

  const bodyFor = (...wishes) => ({
    token,
    timeZone: 'America/Los_Angeles',
    units: US_UNITS,
    gauges: wishes.map((wish) => ({ siteId: KLICKITAT, range: null, above: null, floods: false, ...wish })),
  });
  const pushes = () => stack.feeds.push.delivered.filter(({ to }) => to === token);

  return {
    key,
    token,
    call,
    bodyFor,
    subscribe: (...wishes) => call('PUT', bodyFor(...wishes)),
    pushes,
    bodies: () => pushes().map(({ body }) => body),
  };
}

/** Both rivers have stood at `flow` for weeks. It is noon unless `at` says otherwise. */
export async function startPushes(t, flow, { klickitat, ...options } = {}) {
  const scripts = {
    [KLICKITAT]: { ...PLACE, name: 'KLICKITAT RIVER NEAR PITT, WA', flow, ...klickitat },
    [WIND]: { ...PLACE, lat: PLACE.lat + 0.01, name: 'WIND RIVER NEAR CARSON, WA', flow },
  };
  const stack = await startGauges(t, scripts, options);

  const publish = (value, time) =>
    stack.feeds.addReading(KLICKITAT, {
      t: time,
      ...(value === 'ICE' ? { flow: null, qualifier: value } : { flow: value }),
    });
  publish(flow, stack.clock.now());

  return Object.assign(stack, {
    publish,
    newPhone: () => createPhone(stack),

    async subscribed(...wishes) {
      const phone = createPhone(stack);
      const { status, body } = await phone.subscribe(...wishes);
      if (status !== 200) throw new Error(body.error.message);
      return phone;
    },

    /** The Klickitat reads each value in turn, a quarter-hour apart, and the server's jobs run after each. */
    async read(...values) {
      for (const value of values) {
        publish(value, stack.clock.now() + QUARTER_HOUR);
        await stack.advance(QUARTER_HOUR);
      }
    },

    count: async (table) => (await stack.pool.query(`SELECT FROM ${table}`)).rowCount,
  });
}
