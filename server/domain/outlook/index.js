import { createNwps } from '../../feeds/noaa/nwps.js';
import { noSuchGauge } from '../gauges/wire.js';
import { createAllowances } from '../noaa/allowances.js';
import { createNoaaGauges } from '../noaa/index.js';
import { createAlertCheck } from './alerts.js';
import { createGather } from './gather.js';

export function createOutlook(context) {
  const { answers, gauges } = context;
  const withNoaa = { ...context, nwps: createNwps(context), allowances: createAllowances(context) };

  /** `beforeFetch()` is called once, before the first request to an outside service, and may refuse it. */
  const answerFrom = (name, build) => async (siteId, beforeFetch) => {
    const gauge = await gauges.find(siteId);
    if (!gauge) throw noSuchGauge(siteId);
    let leave;
    const askLeaveOnce = () => (leave ??= beforeFetch());
    return answers.get(`${name}:${siteId}`, { build: () => build(gauge, askLeaveOnce) });
  };

  return {
    outlookAt: answerFrom('outlook', createGather(withNoaa)),
    alertsAt: answerFrom('alerts', createAlertCheck(context)),
    noaaGauges: createNoaaGauges(withNoaa),
  };
}
