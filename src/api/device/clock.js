import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { SECOND } from '../../../rules/time.js';
import { createUserStore } from '../storage/userStore.js';

const TICK = 20 * SECOND;
// The Date header is whole seconds, and late by however long the answer took.
const TOLERANCE = 75 * SECOND;

const correctionSchema = z.object({ offsetMs: z.number(), measuredAt: z.number() });

/** The phone's clock corrected from the server's, since a wrong clock makes old readings look fresh. */
export function createClock(userData) {
  let correction = { offsetMs: 0, measuredAt: 0 };
  const saved = createUserStore(userData, {
    name: 'clock',
    version: 1,
    schema: correctionSchema,
    initial: correction,
  });

  function now() {
    const corrected = Date.now() + correction.offsetMs;
    // Landing before the correction was measured means that the phone's clock has been set right since.
    return corrected < correction.measuredAt - TOLERANCE ? Date.now() : corrected;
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
    correct(serverTime) {
      if (Math.abs(serverTime - now()) <= TOLERANCE) return;
      correction = { offsetMs: serverTime - Date.now(), measuredAt: serverTime };
      tick();
      // Unsaved, the correction still holds until the app closes.
      saved.update(() => correction).catch(() => {});
    },
    start() {
      const timer = setInterval(tick, TICK);
      return () => clearInterval(timer);
    },
  };
}
