/** The time by the Date header of the last outside service to answer: a second opinion on our own clock. */
export function createOutsideClock() {
  let offset = null;
  return {
    observe(dateHeader) {
      const time = Date.parse(dateHeader);
      if (!Number.isNaN(time)) offset = time - performance.now();
    },

    /** Null until a service has answered. */
    now: () => (offset === null ? null : Math.round(offset + performance.now())),
  };
}
