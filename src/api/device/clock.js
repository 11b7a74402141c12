import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { SECOND } from '../../../rules/time.js';
import { createUserStore } from '../storage/userData.js';

const TICK = 20 * SECOND;
// The Date header is whole seconds, and late by however long the answer took.
const TOLERANCE = 75 * SECOND;

const NO_CORRECTION = { offsetMs: 0, measuredAt: 0 };
const RECORD = {
  name: 'clock',
  version: 1,
  schema: z.object({ offsetMs: z.number(), measuredAt: z.number() }),
  initial: NO_CORRECTION,
};

/** The phone's clock corrected from the server's, since a wrong clock makes old readings look fresh. */
export function createClock(userData) {
  const saved = createUserStore(userData, RECORD);
  let correction = NO_CORRECTION;

  function adopt(measured) {
    correction = measured;
    // Unsaved, it still holds until the app closes.
    saved.update(() => measured).catch(() => {});
  }

  function now() {
    // Landing before the correction was measured means that the phone's clock has been set right since.
    if (Date.now() + correction.offsetMs < correction.measuredAt - TOLERANCE) adopt(NO_CORRECTION);
    return Date.now() + correction.offsetMs;
  }

  const ticks = createStore(() => ({ now: now() }));
  const tick = () => ticks.setState({ now: now() });

  return {
    now,
    ticks,
    tick,
    async load() {
      await saved.load();
      correction = saved.getState().value;
      tick();
    },
    /** An answer that took very long is ignored: the app was suspended, or the clock was set, meanwhile. */
    correct(serverTime, tookMs = 0) {
      if (Math.abs(tookMs) > TOLERANCE || Math.abs(serverTime - now()) <= TOLERANCE) return;
      adopt({ offsetMs: serverTime - Date.now(), measuredAt: serverTime });
      tick();
    },
    start() {
      const timer = setInterval(tick, TICK);
      return () => clearInterval(timer);
    },
  };
}
