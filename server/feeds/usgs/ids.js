export const PARAMETERS = {
  flow: { code: '00060', unit: 'ft^3/s' },
  height: { code: '00065', unit: 'ft' },
  temperature: { code: '00010', unit: 'degC' },
};

export const parameterCodes = (params) => params.map((param) => PARAMETERS[param].code).join(',');

export const toSiteId = (locationId) => locationId.replace(/^USGS-/, '');

export const toLocationId = (siteId) => (siteId.includes('-') ? siteId : `USGS-${siteId}`);
