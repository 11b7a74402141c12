import { PARAMETERS } from '../../../rules/parameters.js';

export const USGS = 'USGS';

export const parameterCodes = (params) => params.flatMap((param) => PARAMETERS[param].usgs.codes).join(',');

/** A site number as other agencies may have it, with its leading zeros lost. Null for any other text. */
export const toUsgsNumber = (id) => /^0*([1-9]\d{5,14})$/.exec(id)?.[1] ?? null;

export const toSiteId = (locationId) => locationId.replace(/^USGS-/, '');

export const toLocationId = (siteId) => (siteId.includes('-') ? siteId : `USGS-${siteId}`);
