import { z } from 'zod';
import { PUSH_KEY_HEADER, subscriptionSchema } from '../../rules/notifications/subscription.js';
import { jsonBodyUpTo, keyInHeader, parse } from './parse.js';
import { sendJson } from './send.js';

/** The zone's usual name, or null if there is no such zone. */
function zoneNameOf(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

const bodySchema = subscriptionSchema.extend({
  timeZone: z.string().transform(zoneNameOf).refine(Boolean, 'must be a zone such as America/Denver'),
});

const pushKeyOf = keyInHeader(PUSH_KEY_HEADER);

export function subscriptionsRoutes(router, { domain: { notifications }, limits }) {
  router.put('/subscriptions', jsonBodyUpTo(16), async (req, res) => {
    const pushKey = pushKeyOf(req);
    const subscription = parse(bodySchema, req.body ?? {});
    let silent = [];
    if (subscription.gauges.length === 0) await notifications.remove(pushKey);
    else silent = await notifications.replace(pushKey, subscription, () => limits.subscribe(req));
    sendJson(res, { silent });
  });

  router.delete('/subscriptions', async (req, res) => {
    await notifications.remove(pushKeyOf(req));
    res.status(204).end();
  });
}
