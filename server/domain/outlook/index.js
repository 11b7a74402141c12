import { noSuchGauge } from '../gauges/wire.js';
import { createAlertCheck } from './alerts.js';
import { createGather } from './gather.js';

export function createOutlook(context) {
  const { responseCache, gauges } = context;

  /** `beforeFetch()` is called once, before the first request to an outside service, and may refuse it. */
  const answerFrom = (name, build) => async (siteId, beforeFetch) => {
    const gauge = await gauges.find(siteId);
    if (!gauge) throw noSuchGauge(siteId);
    let verdict;
    const beforeFirstFetch = () => (verdict ??= beforeFetch());
    return responseCache.get(`${name}:${siteId}`, { build: () => build(gauge, beforeFirstFetch) });
  };

  return {
    outlookAt: answerFrom('outlook', createGather(context)),
    alertsAt: answerFrom('alerts', createAlertCheck(context)),
  };
}
