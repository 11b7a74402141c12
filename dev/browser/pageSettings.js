/**
 * What the server wrote into the page:
 * - `storageName` keeps each mode's saved data apart;
 * - `tilesUrl` is the base map's tile address, or null for the offline base;
 * - `panel` is `{title}` for the dev panel, or null for the app alone.
 */
export const pageSettings = JSON.parse(document.getElementById('page-settings').textContent);
