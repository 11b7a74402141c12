// The gauge that every sample world has.
export const POTOMAC_ID = '01646500';
export const POTOMAC_POINT = { lat: 38.9495, lon: -77.1276 };
export const POTOMAC = { siteId: POTOMAC_ID, name: 'POTOMAC RIVER', ...POTOMAC_POINT };
