/** One computer stands for every user, so the per-address limits would stop it. */
export const RAISED_LIMITS = { REQUESTS_PER_MINUTE: '600000' };

/** The server's settings for stand-in feeds. They hold no real address or key. */
export const standInSettings = (feeds) => ({ ...RAISED_LIMITS, USGS_API_KEY: 'stand-in-key', ...feeds.env });
