// The weather for a post, and rain. Open-Meteo's quota could not cover the country, so both are on demand.
import { areaOf } from '../../../rules/geo.js';
import { rainTotals } from '../../../rules/outlook/rain.js';
import { WEATHER_TIMEOUT } from '../../../rules/reports/weather.js';
import { DAY, HOUR, MINUTE, QUARTER_HOUR, SECOND, toIso } from '../../../rules/time.js';
import { createOpenMeteo, OPEN_METEO } from '../../feeds/openMeteo.js';
import { isFresh } from '../../lib/freshness.js';
import { createReadThrough } from '../../lib/readThrough.js';

// A 31st of a month's: 300,000 when free, a million on the smallest paid plan.
const REQUESTS_PER_DAY = { free: 9600, paid: 32_000 };
// Rain that nobody is looking at stops first, and all rain leaves some for people who are posting.
const SHARES = { current: 1, rain: 0.8, backgroundRain: 0.4 };

const RAIN_CELLS_PER_DEGREE = 4;
const RAIN_KEPT = 6 * HOUR;
const RAIN_USABLE = DAY;

/** No hour may spend more than its part of the day's quota, nor ten minutes more than a third of that. */
const pacedWindows = (perDay) => [
  { ms: HOUR, limit: Math.floor(perDay / 24) },
  { ms: 10 * MINUTE, limit: Math.floor(perDay / 24 / 3) },
];

const toRainCell = (degrees) => Math.round(degrees * RAIN_CELLS_PER_DEGREE) / RAIN_CELLS_PER_DEGREE;

export function createWeather({ settings, feedClient, budget, lookups, logger, now, signal }) {
  const feed = createOpenMeteo({ settings, feedClient, now });
  const windows = pacedWindows(REQUESTS_PER_DAY[settings.weatherApiKey ? 'paid' : 'free']);
  const allowanceOf = (share) => budget.allowance({ service: OPEN_METEO, windows, share });
  const stores = { current: lookups.of('weather'), rain: lookups.of('rain') };

  const lookUp = (kind, options) =>
    createReadThrough({
      allowance: allowanceOf(SHARES[kind]),
      read: ({ lat, lon }) => stores[kind].read(`${lat},${lon}`),
      async load({ lat, lon }, { allowance }) {
        const fetchedAt = now();
        await stores[kind].save({
          key: `${lat},${lon}`,
          value: await feed[kind]({ lat, lon }, allowance),
          fetchedAt,
        });
      },
      concurrency: 2,
      now,
      logger,
      signal,
      ...options,
    });

  const current = lookUp('current', {
    what: 'The weather',
    keepMs: () => QUARTER_HOUR,
    waitMs: WEATHER_TIMEOUT + SECOND,
    restMs: 0,
  });
  const rain = lookUp('rain', {
    what: 'Rain',
    keepMs: () => RAIN_KEPT,
    // In a rush it would hold up the flood forecast that it is sent with.
    longestLine: 4,
    backgroundAllowance: allowanceOf(SHARES.backgroundRain),
  });

  /** The totals of an old copy are as of its own time, so that it cannot pass for a new one. */
  function toWireRain(stored, state) {
    if (!isFresh(stored?.fetchedAt, RAIN_USABLE, now())) return null;
    const { value, fetchedAt } = stored;
    const totals = (state === 'fresh' && rainTotals(value, now())) || rainTotals(value, fetchedAt);
    if (!totals) return null;
    return {
      ...totals,
      ...value,
      at: toIso(totals.at),
      start: toIso(value.start),
      fetchedAt: toIso(fetchedAt),
    };
  }

  return {
    /** The weather in the point's 0.05° area. It fails rather than pass old weather off as current. */
    async currentAt(point, caller) {
      const { stored, error } = await current.get(areaOf(point), caller);
      if (error) throw error;
      return stored.value;
    },

    /** `{parts: {rain}, states: {rain}}` for an outlook, by the point's 0.25° cell. */
    async rainAt(point, caller) {
      const { lat, lon } = areaOf(point);
      const { stored, state } = await rain.get({ lat: toRainCell(lat), lon: toRainCell(lon) }, caller);
      return { parts: { rain: toWireRain(stored, state) }, states: { rain: state } };
    },

    async purge(time) {
      await stores.current.deleteBefore(time - QUARTER_HOUR);
      await stores.rain.deleteBefore(time - RAIN_USABLE);
    },
  };
}
