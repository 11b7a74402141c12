// USGS's Network Linked Data Index, which knows how sites lie along rivers.
import { z } from 'zod';
import { SECOND } from '../../rules/time.js';
import { nullIfNotFound } from './client.js';
import { FeedError } from '../lib/errors.js';
import { readableRows } from './rows.js';
import { toLocationId, toSiteId } from './usgs/ids.js';

export const NLDI = 'The USGS river network';

const UPSTREAM_KM = 100;
const TIMEOUT = 15 * SECOND;

const featureSchema = z.object({ properties: z.object({ identifier: z.string() }) });
const answerSchema = z.object({ features: readableRows(featureSchema) });

export function createNldi({ settings, feedClient }) {
  /** The ids of all sites up the main river, dead ones too, in no order. Null for a site that is not indexed. */
  async function sitesUpstream(siteId, allowance) {
    const site = `${settings.nldiUrl}/linked-data/nwissite/${toLocationId(siteId)}`;
    const url = `${site}/navigation/UM/nwissite?f=json&distance=${UPSTREAM_KM}`;
    const options = { service: NLDI, allowance, timeoutMs: TIMEOUT, retries: 1, schema: answerSchema };
    const answer = await feedClient.getJson(url, options).catch(nullIfNotFound);
    if (!answer) return null;
    // A true answer holds at least the site itself.
    if (answer.features.length === 0) throw new FeedError(NLDI, 'malformed', { detail: 'no sites' });
    const siteIds = answer.features.map(({ properties }) => toSiteId(properties.identifier));
    return siteIds.filter((id) => id !== siteId);
  }

  return { sitesUpstream };
}
