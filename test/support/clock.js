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
