// An alert is `{event, ...}` with any of the Weather Service's other properties, its times in epoch ms.
import { distanceMeters } from '../../../../rules/geo.js';
import { floorTo, HOUR } from '../../../../rules/time.js';

/** Far enough to hold a point's own 0.05° cell, in case a client rounds to it. */
export const ALERT_REACH_M = 4000;

const FLASHY_BELOW_SQ_MI = 100;

const FLASH_WARNING = { event: 'Flash Flood Warning', what: 'Small streams are flooding.', hours: 4 };
// A river flood can last until further notice.
const WARNING = { event: 'Flood Warning', what: 'The river is above flood stage.', hours: null };
const WATCH = { event: 'Flood Watch', what: 'The river may rise above flood stage.', hours: 48 };

const issue = ({ event, what, hours }, gauge, time) => ({
  event,
  areaDesc: gauge.name,
  description: [
    `* WHAT...${what}`,
    `* WHERE...${gauge.name}.`,
    '* IMPACTS...Low crossings, trails and boat ramps may be under\nfast water.',
  ].join('\n\n'),
  ends: hours && floorTo(time, HOUR) + hours * HOUR,
});

export function createAlerts({ noaaGauges, now }) {
  let given = [];

  /** A warning where the nearest gauge is in flood, and a watch where it is forecast to be. */
  function fromRivers(point) {
    const gauge = noaaGauges.nearest(point, ALERT_REACH_M);
    const floodStage = gauge && noaaGauges.floodStages(gauge)?.minor;
    if (!floodStage) return [];

    if (noaaGauges.latest(gauge)?.height >= floodStage) {
      return [issue(gauge.site.drainageSqMi < FLASHY_BELOW_SQ_MI ? FLASH_WARNING : WARNING, gauge, now())];
    }
    return noaaGauges.crest(gauge)?.height >= floodStage ? [issue(WATCH, gauge, now())] : [];
  }

  return {
    at: (point) =>
      given.findLast((entry) => distanceMeters(entry.point, point) <= ALERT_REACH_M)?.alerts ??
      fromRivers(point),

    /** Makes these the only alerts within 4 km of `point`. */
    set(point, alerts) {
      given.push({ point, alerts });
    },

    reset() {
      given = [];
    },
  };
}
