/** The fix at hand or the next to arrive. Null if location is off, or if none comes in time. */
export function nextFix(locator, withinMs) {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, withinMs);
    const unsubscribe = locator.subscribe(check);
    check(locator.getState());

    function check({ fix, permission }) {
      if (fix || (permission && permission.status !== 'granted')) finish();
    }

    function finish() {
      clearTimeout(timer);
      unsubscribe();
      resolve(locator.getState().fix);
    }
  });
}
