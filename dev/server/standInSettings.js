/** One computer stands for every user, so the per-address limits would stop it. It has no use for the whole country. */
export const DEV_SETTINGS = { REQUESTS_PER_MINUTE: '600000', FILL: 'asked' };

/** The server's settings for stand-in feeds. They hold no real address or key. */
export const standInSettings = (feeds) => ({ ...DEV_SETTINGS, USGS_API_KEY: 'stand-in-key', ...feeds.env });
