// An alert is `{event, ...}` with any of the Weather Service's other properties, its times in epoch ms.
import memoizeOne from 'memoize-one';
import { distanceMeters } from '../../../../rules/geo.js';
import { floorTo, HOUR, QUARTER_HOUR } from '../../../../rules/time.js';

/** From an alert's point to the sides of its outline. */
export const ALERT_REACH_M = 4000;

const MANY_GAUGES = 1000;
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

  /** A warning where the gauge is in flood, and a watch where it is forecast to be. */
  function kindAt(gauge) {
    const floodStage = gauge.inService && noaaGauges.floodStages(gauge)?.minor;
    if (!floodStage) return null;
    if (noaaGauges.latest(gauge)?.height >= floodStage) {
      return gauge.site.drainageSqMi < FLASHY_BELOW_SQ_MI ? FLASH_WARNING : WARNING;
    }
    return noaaGauges.crest(gauge)?.height >= floodStage ? WATCH : null;
  }

  const fromRivers = () =>
    noaaGauges.all().flatMap((gauge) => {
      const kind = kindAt(gauge);
      return kind ? { point: gauge.site, alert: issue(kind, gauge, now()), byCounty: false } : [];
    });

  // Going through a whole country's rivers every two minutes would keep a laptop busy.
  const fromRiversAsOf = memoizeOne(fromRivers);

  return {
    /** `[{alert, point, byCounty}]` */
    all() {
      const isLarge = noaaGauges.all().length > MANY_GAUGES;
      const isReplaced = ({ point }) =>
        given.some((entry) => distanceMeters(entry.point, point) <= 2 * ALERT_REACH_M);
      return [
        ...(isLarge ? fromRiversAsOf(floorTo(now(), QUARTER_HOUR)) : fromRivers()).filter(
          (entry) => !isReplaced(entry),
        ),
        ...given.flatMap(({ point, alerts }) =>
          alerts.map((alert) => ({ point, alert, byCounty: alert.event.endsWith('Watch') })),
        ),
      ];
    },

    /** Makes these the only alerts within 4 km of `point`. A watch has no outline, and names the county. */
    set(point, alerts) {
      given = [
        ...given.filter((entry) => distanceMeters(entry.point, point) > ALERT_REACH_M),
        { point, alerts },
      ];
    },

    reset() {
      given = [];
    },
  };
}
