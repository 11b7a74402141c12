import { toIso } from '../../rules/time.js';
import { US_UNITS } from '../../rules/units.js';

export const UNITS = { US: US_UNITS, metric: { flowUnit: 'cms', heightUnit: 'm' } };

export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

/** What to store so that these sites are favorites. */
export const storedFavorites = (sites, units = US_UNITS) => ({
  'user:settings': { ...units, onboarded: true },
  'user:favorites': sites.map(({ siteId, name, lat, lon }) => ({
    siteId,
    name,
    lat,
    lon,
    addedAt: toIso(0),
  })),
});
