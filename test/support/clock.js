/** A clock that keeps running, and can be moved. */
export function createClock(source = Date.now) {
  let offset = 0;
  return {
    now: () => source() + offset,
    advance(ms) {
      offset += ms;
    },
    set(time) {
      offset = time - source();
    },
  };
}

/** A `now` that stands still, so that no job falls due and no quarter-hour passes in the middle of a test. */
export const stoppedTime = () => Date.parse('2027-01-07T20:00Z');
