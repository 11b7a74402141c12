import { HOUR } from '../../../rules/time.js';

export const USGS = 'USGS';

// Each kind of request stops once its share of the hour's quota is spent, by anyone.
const WITH_KEY = {
  limit: 1000,
  shares: { latest: 1, trends: 0.95, topUps: 0.95, charts: 0.85, history: 0.6 },
};
// Latest values take 8 of the 50 and history stops at 17, which leaves half for charts.
// Trends get the least, because 3 hours of latest values give them anyway.
const WITHOUT_KEY = {
  limit: 50,
  shares: { latest: 1, trends: 0.2, topUps: 0.84, charts: 0.84, history: 0.34 },
};
const STATISTICS_LIMIT = 4000;

/** A connection for the USGS adapter for each kind of request, and `statistics`, which has its own quota. */
export function createConnections({ settings, feedClient, budget }) {
  const connect = (service, limit, share) => ({
    service,
    feedClient,
    baseUrl: settings.usgsUrl,
    apiKey: settings.usgsApiKey,
    allowance: budget.allowance({ service, windows: [{ ms: HOUR, limit }], share }),
  });

  const { limit, shares } = settings.usgsApiKey ? WITH_KEY : WITHOUT_KEY;
  return {
    ...Object.fromEntries(Object.entries(shares).map(([kind, share]) => [kind, connect(USGS, limit, share)])),
    statistics: connect('USGS Statistics', STATISTICS_LIMIT, 1),
  };
}
