export const PARAMETERS = {
  flow: { code: '00060', unit: 'ft^3/s', least: -900_000, most: 5_000_000 },
  // Some gauges give their height above sea level.
  height: { code: '00065', unit: 'ft', least: -500, most: 15_000 },
  temperature: { code: '00010', unit: 'degC', least: -5, most: 100 },
};

export const parameterCodes = (params) => params.map((param) => PARAMETERS[param].code).join(',');

export const toSiteId = (locationId) => locationId.replace(/^USGS-/, '');

export const toLocationId = (siteId) => (siteId.includes('-') ? siteId : `USGS-${siteId}`);
