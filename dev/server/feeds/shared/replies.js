// A reply is `{status, type, body, headers?, delivery?}`. A body that is not text is sent as JSON.

export const json = (body, status = 200) => ({ status, type: 'application/json', body });

export const geoJson = (body) => ({ status: 200, type: 'application/geo+json', body });

export const problem = (status, title, detail) => ({
  status,
  type: 'application/problem+json',
  body: { type: 'about:blank', title, status, detail },
});

export const htmlPage = (status, title) => ({
  status,
  type: 'text/html',
  body: `<!DOCTYPE html><html><head><title>${title}</title></head><body><h1>${title}</h1></body></html>`,
});

export const withHeaders = (reply, headers) => ({ ...reply, headers: { ...reply.headers, ...headers } });

/** Thrown from anywhere under a route to answer with `reply`. */
export class Refusal extends Error {
  constructor(reply) {
    super(`Refused with ${reply.status}`);
    this.reply = reply;
  }
}

/** For a request that the real service would serve, so that it never gets a plausible wrong answer here. */
export const notPlayed = (what) => new Refusal(json({ error: `The stand-in does not play ${what}` }, 501));
