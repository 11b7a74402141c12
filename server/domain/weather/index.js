import { areaOf } from '../../../rules/geo.js';
import { DAY, floorTo, HOUR, MINUTE, QUARTER_HOUR } from '../../../rules/time.js';
import { purgeWeather, readWeather, saveWeather } from '../../db/weather.js';
import { createOpenMeteo, OPEN_METEO } from '../../feeds/openMeteo.js';
import { createSharedWork } from '../sharedWork.js';

// The daily figures are a 31st of a month's: 300,000 when free, a million on the smallest paid plan.
const FREE_QUOTA = [
  { ms: MINUTE, limit: 600 },
  { ms: HOUR, limit: 5000 },
  { ms: DAY, limit: 9600 },
];
const PAID_QUOTA = [{ ms: DAY, limit: 32_000 }];

// Rain stops short of the quota, which leaves the rest for people who are posting.
const KINDS = {
  current: { share: 1, expiry: (at) => at + QUARTER_HOUR },
  rain: { share: 0.7, expiry: (at) => floorTo(at, HOUR) + HOUR },
};

export function createWeather({ settings, pool, now, feedClient, budget }) {
  const feed = createOpenMeteo({ settings, feedClient, now });
  const windows = settings.weatherApiKey ? PAID_QUOTA : FREE_QUOTA;
  const shareWork = createSharedWork();

  const lookUp = (kind) => (point, beforeFetch) => {
    const { share, expiry } = KINDS[kind];
    const area = areaOf(point);
    return shareWork(`${kind}:${area.lat},${area.lon}`, async () => {
      const at = now();
      const stored = await readWeather(pool, { kind, area, at });
      if (stored) return stored;
      await beforeFetch?.();
      const answer = await feed[kind](area, budget.allowance({ service: OPEN_METEO, windows, share }));
      await saveWeather(pool, { kind, area, answer, expiresAt: expiry(at) });
      return answer;
    });
  };

  // Both take `(point, beforeFetch?)`, answer for the point's 0.05° area, and throw a FeedError on failure.
  return {
    currentAt: lookUp('current'),
    rainAt: lookUp('rain'),
    purge: () => purgeWeather(pool, now()),
  };
}
