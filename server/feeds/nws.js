// Flood alerts from the National Weather Service.
import { z } from 'zod';
import { wireTime } from '../../rules/schemas.js';
import { HOUR, SECOND } from '../../rules/time.js';
import { polygonsSchema } from './geoJson.js';
import { rowsThatFit, uncheckedRows } from './rows.js';

export const NWS = 'The National Weather Service';

const TIMEOUT = 30 * SECOND;
const ASSUMED_TO_LAST = HOUR;
// Coastal and lakeshore floods say nothing of a river.
const RIVER_FLOOD = /^(?:Flash )?Flood (Warning|Advisory|Statement|Watch)$/;
const LEVELS = { Warning: 'warning', Advisory: 'advisory', Statement: 'advisory', Watch: 'watch' };

// In /O.CON.KSEW.FL.W.0012.…/ come the action, then the office, hazard, kind and number that name the event.
const VTEC = /^\/\w\.(?<action>\w{3})\.(?<eventKey>\w{4}\.(?<hazard>\w\w)\.(?<kind>\w)\.\d{4})/;
const VTEC_HAZARDS = { FF: 'Flash Flood', FA: 'Flood', FL: 'Flood' };
const VTEC_KINDS = { W: 'Warning', Y: 'Advisory', S: 'Statement', A: 'Watch' };

/** Texts are wrapped for a teletype. Only blank lines and bullets are true breaks. */
const unwrap = (text) => text.trim().replace(/(?<!\n)\n(?!\n|[-*] )/g, ' ');

// No warning is lost over any one field.
const maybeText = z.string().min(1).transform(unwrap).catch(null);
const maybeTime = wireTime.catch(null);
const words = z.array(z.string()).catch([]);

const featureSchema = z.object({
  geometry: polygonsSchema.catch([]),
  properties: z.object({
    id: maybeText,
    event: maybeText,
    messageType: maybeText,
    headline: maybeText,
    description: maybeText,
    instruction: maybeText,
    onset: maybeTime,
    ends: maybeTime,
    expires: maybeTime,
    geocode: z.object({ SAME: words }).catch({ SAME: [] }),
    parameters: z
      .object({ VTEC: words, flashFloodDamageThreat: words })
      .catch({ VTEC: [], flashFloodDamageThreat: [] }),
  }),
});

function mayBeFlood(feature) {
  const event = feature?.properties?.event;
  return typeof event !== 'string' || RIVER_FLOOD.test(event);
}

/** None if the alert is cancelled, or no flood after all. */
function toAlerts({ geometry, properties: { messageType, geocode, parameters, ...alert } }, now) {
  const codes = parameters.VTEC.flatMap((text) => VTEC.exec(text)?.groups ?? []);
  const code = codes.findLast(({ action }) => action !== 'CAN');
  const coded = `${VTEC_HAZARDS[code?.hazard]} ${VTEC_KINDS[code?.kind]}`;
  // A "statement" can be the message that carries a warning on.
  const isCarriedOn = alert.event?.endsWith('Statement') && RIVER_FLOOD.test(coded);
  const event = isCarriedOn ? coded : (alert.event ?? coded);
  if (messageType === 'Cancel' || (codes.length > 0 && !code) || !RIVER_FLOOD.test(event)) return [];

  const id = alert.id ?? code?.eventKey ?? `${event} ${alert.headline}`;
  const isEmergency = parameters.flashFloodDamageThreat.includes('CATASTROPHIC');
  return {
    ...alert,
    id,
    eventKey: code?.eventKey ?? id,
    event,
    level: isEmergency ? 'emergency' : LEVELS[RIVER_FLOOD.exec(event)[1]],
    expires: alert.expires ?? alert.ends ?? now + ASSUMED_TO_LAST,
    polygons: geometry,
    // A SAME code is one digit, then the county's FIPS code.
    counties: geocode.SAME.map((same) => same.slice(1)),
  };
}

export function createNws({ settings, feedClient, now }) {
  /**
   * The country's flood `alerts`. Every hazard is asked for, because there are always hundreds: their
   * `rowCount` tells an answer that has lost its rows from a day without floods.
   */
  async function floodAlerts(allowance) {
    const { features } = await feedClient.getJson(`${settings.nwsUrl}/alerts/active?status=actual`, {
      service: NWS,
      allowance,
      headers: { Accept: 'application/geo+json' },
      timeoutMs: TIMEOUT,
      retries: 1,
      schema: z.object({ features: uncheckedRows }),
    });
    const floods = rowsThatFit(featureSchema, features.filter(mayBeFlood));
    return {
      alerts: floods.flatMap((feature) => toAlerts(feature, now())),
      rowCount: features.filter((feature) => typeof feature?.properties?.event === 'string').length,
    };
  }

  return { floodAlerts };
}
