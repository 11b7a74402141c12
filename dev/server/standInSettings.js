import { readSettings } from '../../server/settings.js';
import { LOOPBACK } from './listen.js';

/** One computer stands for every user, so the per-address limits would stop it. It has no use for the whole country. */
export const DEV_SETTINGS = { REQUESTS_PER_MINUTE: '600000', FILL: 'asked' };

/** The server's settings for stand-in feeds. It fails rather than leave a service at its real address. */
export function standInSettings(feeds) {
  const env = { ...DEV_SETTINGS, USGS_API_KEY: 'stand-in-key', ...feeds.env };
  const isReal = ([name, value]) => name.endsWith('Url') && value && new URL(value).hostname !== LOOPBACK;
  const real = Object.entries(readSettings(env, { requireDatabase: false })).find(isReal);
  if (real) throw new Error(`No stand-in plays ${real[1]}.`);
  return env;
}
