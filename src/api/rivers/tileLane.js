import { SECOND } from '../../../rules/time.js';

// A phone opens as few as four connections to a host, and a tile can wait long on the river feed.
const AT_ONCE = 3;
const LONGEST_YIELD = 3 * SECOND;
const LOOK_AGAIN_AFTER = 50;

/**
 * The slow lane that tiles take to the server. They go a few at a time, those on screen first, and yield to
 * gauges and charts, unless they are hurried because someone is waiting to post.
 */
export function createTileLane({ connection, queryClient }) {
  const waiting = new Set();
  let hurriedPaths = [];
  let running = 0;
  let timer;

  const gaugesAreLoading = () =>
    queryClient.isFetching({ predicate: ({ queryKey }) => queryKey[0].startsWith('/gauges') }) > 0;

  const isOnScreen = ({ path }) => queryClient.isFetching({ queryKey: [path], type: 'active' }) > 0;

  function nextTurn() {
    const turns = [...waiting];
    const [hurried] = hurriedPaths.flatMap((path) => turns.filter((turn) => turn.path === path));
    const ready = gaugesAreLoading() ? turns.filter((turn) => Date.now() >= turn.yieldsUntil) : turns;
    return hurried ?? ready.find(isOnScreen) ?? ready[0];
  }

  function advance() {
    while (running < AT_ONCE && waiting.size > 0) {
      const turn = nextTurn();
      if (!turn) return advanceIn(LOOK_AGAIN_AFTER);
      waiting.delete(turn);
      running += 1;
      turn.start();
    }
  }

  // Even a wait of 0 lets the other requests of the same screen start first.
  function advanceIn(ms) {
    clearTimeout(timer);
    timer = setTimeout(advance, ms);
  }

  return {
    async request(path, options) {
      await new Promise((start) => {
        waiting.add({ path, start, yieldsUntil: Date.now() + LONGEST_YIELD });
        advanceIn(0);
      });
      try {
        return await connection.request(path, options);
      } finally {
        running -= 1;
        advanceIn(0);
      }
    },

    /** Replaces the paths that go first, in this order. */
    hurry(paths) {
      hurriedPaths = paths;
    },
  };
}
