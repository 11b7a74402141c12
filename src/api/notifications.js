// Keeps the server's copy of the user's notifications the same as their choices on the phone.
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { watchesOf } from '../../rules/notifications/choices.js';
import { PUSH_KEY_HEADER } from '../../rules/notifications/subscription.js';
import { DAY } from '../../rules/time.js';
import { logFault } from './failures.js';
import { stopAll } from './listening.js';
import { BackendError } from './services/backend.js';
import { PRIORITY } from './sync/queue.js';

const SOURCES = ['notifications', 'subscription', 'ranges', 'settings'];

export function createNotifications({ services, stores, connection, clock, newId }) {
  const device = services.notifications;
  const store = createStore(() => ({ permission: null, failure: null }));
  const mutex = pLimit(1);
  // Not saved, so each launch sends once: the token may have changed, and the server forgets an unused install.
  let lastSent = null;

  const valueOf = (name) => stores[name].getState().value;
  const record = (changes) => stores.subscription.update((known) => ({ ...known, ...changes }));

  /** What the server should be told, or null if it has been. Unreadable choices are never sent as none. */
  function dueChange() {
    if (SOURCES.some((name) => stores[name].getState().unreadable)) return null;
    const gauges = watchesOf(valueOf('notifications'), valueOf('ranges'));
    if (gauges.length === 0) return valueOf('subscription').key ? { gauges } : null;
    const { flowUnit, heightUnit } = valueOf('settings');
    const wanted = { timeZone: device.timeZone(), units: { flowUnit, heightUnit }, gauges };
    const isSent = lastSent?.text === JSON.stringify(wanted) && Math.abs(clock.now() - lastSent.at) < DAY;
    return isSent ? null : wanted;
  }

  const request = (method, body) =>
    connection.request('/subscriptions', {
      method,
      body,
      headers: { [PUSH_KEY_HEADER]: valueOf('subscription').key },
    });

  async function subscribe(wanted) {
    // Saved first: without it, a subscription whose answer was lost could never be erased.
    if (!valueOf('subscription').key) await record({ key: newId() });
    const token = await device.register().catch((cause) => {
      throw new BackendError('unreachable', { cause });
    });
    await request('PUT', { token, ...wanted });
    await record({ gauges: wanted.gauges });
    lastSent = { text: JSON.stringify(wanted), at: clock.now() };
  }

  async function erase() {
    await request('DELETE');
    await record({ key: null, gauges: [] });
    // The server has forgotten the token, so nothing more can be sent to it even if this fails.
    await device.unregister().catch(() => {});
  }

  /** Sends what is due. Rejects if that fails. */
  const send = () =>
    mutex(async () => {
      try {
        for (let change = dueChange(); change; change = dueChange()) {
          lastSent = null;
          await (change.gauges.length > 0 ? subscribe(change) : erase());
        }
        store.setState({ failure: null });
      } catch (failure) {
        store.setState({ failure });
        throw failure;
      }
    });

  async function notePermission(asking) {
    const permission = await asking;
    store.setState({ permission });
    return permission;
  }

  const checkPermission = () => notePermission(device.permission()).catch(logFault);

  /** The server's word is saved, so that the bell is there with no signal too. */
  function noteOffer({ health }) {
    const isOffered = health?.notifications === true && device.isAvailable;
    if (health && isOffered !== valueOf('subscription').isOffered) record({ isOffered }).catch(logFault);
  }

  function resend() {
    mutex(() => (lastSent = null));
    send().catch(logFault);
  }

  return {
    ...store,
    /** The `state` of rules/notifications/status.js. */
    status: () => ({
      ...store.getState(),
      choices: valueOf('notifications'),
      ranges: valueOf('ranges'),
      subscription: valueOf('subscription'),
    }),
    send,
    checkPermission,
    requestPermission: () => notePermission(device.requestPermission()),

    /** For the sync queue. A change gets an id of its own, so that it does not wait out an earlier one's refusal. */
    plan() {
      const change = dueChange();
      return change ? [{ id: JSON.stringify(change), priority: PRIORITY.write, run: send }] : [];
    },

    start() {
      if (!device.isAvailable) return connection.subscribe(noteOffer);
      checkPermission();
      return stopAll([connection.subscribe(noteOffer), device.onTokenChange(resend)]);
    },
  };
}
