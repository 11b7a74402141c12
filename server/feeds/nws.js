// Flood alerts from the National Weather Service.
import { z } from 'zod';
import { ALERT_LEVELS } from '../../rules/outlook/schemas.js';
import { wireTime } from '../../rules/schemas.js';
import { SECOND } from '../../rules/time.js';
import { FeedError } from '../lib/errors.js';
import { rowsThatFit, uncheckedRows } from './rows.js';

export const NWS = 'The National Weather Service';

const TIMEOUT = 10 * SECOND;
// Coastal and lakeshore floods say nothing of a river.
const RIVER_FLOOD = /^(?:Flash )?Flood (Warning|Advisory|Statement|Watch)$/;
const LEVELS = { Warning: 'warning', Advisory: 'advisory', Statement: 'advisory', Watch: 'watch' };

/** Texts are wrapped for a teletype. Only blank lines and bullets are true breaks. */
const unwrap = (text) => text.trim().replace(/(?<!\n)\n(?!\n|[-*] )/g, ' ');

// No warning is lost over a field that it can do without.
const maybeText = z.string().min(1).transform(unwrap).catch(null);
const maybeTime = wireTime.catch(null);
const words = z.array(z.string()).catch([]);

const propertiesSchema = z.object({
  id: z.string(),
  event: z.string().regex(RIVER_FLOOD),
  messageType: z.string().catch(''),
  headline: maybeText,
  description: maybeText,
  instruction: maybeText,
  onset: maybeTime,
  ends: maybeTime,
  expires: wireTime,
  parameters: z
    .object({ VTEC: words, flashFloodDamageThreat: words })
    .catch({ VTEC: [], flashFloodDamageThreat: [] }),
});

const floodSchema = z.object({ properties: propertiesSchema }).transform((row) => row.properties);
const answerSchema = z.object({ features: uncheckedRows });

function mayBeFlood(feature) {
  const event = feature?.properties?.event;
  return typeof event !== 'string' || RIVER_FLOOD.test(event);
}

const isCancelled = ({ messageType, parameters }) =>
  messageType === 'Cancel' || (parameters.VTEC.length === 1 && parameters.VTEC[0].startsWith('/O.CAN.'));

function toAlert({ messageType, parameters, ...alert }) {
  const isEmergency = parameters.flashFloodDamageThreat.includes('CATASTROPHIC');
  return { ...alert, level: isEmergency ? 'emergency' : LEVELS[RIVER_FLOOD.exec(alert.event)[1]] };
}

const bySeriousness = (a, b) => ALERT_LEVELS.indexOf(a.level) - ALERT_LEVELS.indexOf(b.level);

export function createNws({ settings, feedClient }) {
  /** The most serious first. It is asked by point, because most watches have no outline to search. */
  async function floodAlertsAt({ lat, lon }, allowance) {
    const point = [lat, lon].map((degrees) => Number(degrees.toFixed(4)));
    const url = `${settings.nwsUrl}/alerts/active?status=actual&point=${point}`;
    const { features } = await feedClient.getJson(url, {
      service: NWS,
      allowance,
      headers: { Accept: 'application/geo+json' },
      timeoutMs: TIMEOUT,
      retries: 1,
      schema: answerSchema,
    });

    const candidates = features.filter(mayBeFlood);
    const readable = rowsThatFit(floodSchema, candidates);
    const alerts = readable.filter((row) => !isCancelled(row)).map(toAlert);
    // The row that could not be read may be the one warning.
    if (alerts.length === 0 && readable.length < candidates.length) {
      throw new FeedError(NWS, 'malformed', { detail: 'an unreadable alert' });
    }
    return alerts.sort(bySeriousness);
  }

  return { floodAlertsAt };
}
