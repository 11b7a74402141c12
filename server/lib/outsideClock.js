import { MINUTE, SECOND } from '../../rules/time.js';

// An outside service's cache can serve an answer whose date is a few minutes old.
const OFF_FROM = 10 * MINUTE;

/**
 * The time by the last outside service to answer: a second opinion on our own clock, `now`. `elapsed` is a clock
 * that nobody can set.
 */
export function createOutsideClock({ now, elapsed = () => performance.now() }) {
  let offset = null;
  const outsideNow = () => (offset === null ? null : Math.round(offset + elapsed()));
  const disagrees = () => offset !== null && Math.abs(now() - outsideNow()) >= OFF_FROM;
  return {
    /** Called as a request is sent, it gives `observe(headers)` for the answer. A slow one says little of the time. */
    expectAnswer() {
      const sentAt = elapsed();
      return (headers) => {
        const time = Date.parse(headers.get('date')) + (Number(headers.get('age')) || 0) * SECOND;
        if (!Number.isNaN(time) && elapsed() - sentAt < MINUTE) offset = time - elapsed();
      };
    },
    /** Null until a service has answered. */
    now: outsideNow,
    disagrees,
    /** Our own time, unless that is wrong. It is for what cannot be fetched again once the clock is mended. */
    correctedNow: () => (disagrees() ? outsideNow() : now()),
  };
}
