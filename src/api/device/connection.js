import { createStore } from 'zustand/vanilla';
import { SECOND } from '../../../rules/time.js';

const PROBE_EVERY = 10 * SECOND;

/** Every request passes through here, so `offline` follows what really happens as well as the network's word. */
export function createConnection({ backend, network }, clock) {
  const store = createStore(() => ({ offline: false }));
  let answers = 0;

  const setOffline = (offline) => offline !== store.getState().offline && store.setState({ offline });

  /** As `backend.request`. A `quiet` one waits on an outside service, so its silence proves nothing. */
  async function request(path, { quiet = false, ...options } = {}) {
    const answersBefore = answers;
    const sentAt = Date.now();
    try {
      const answer = await backend.request(path, options);
      if (answer.serverTime) clock.correct(answer.serverTime, Date.now() - sentAt);
      noteAnswer();
      return answer;
    } catch (error) {
      if (error.kind !== 'unreachable') noteAnswer();
      else if (quiet || answers > answersBefore) probe();
      else setOffline(true);
      throw error;
    }
  }

  function noteAnswer() {
    answers += 1;
    setOffline(false);
  }

  let probing = null;
  function probe() {
    probing ??= request('/health')
      .catch(() => {})
      .finally(() => (probing = null));
  }

  return {
    ...store,
    request,
    probe,
    /** Calls `listener` whenever the server can be reached again. Gives a function that stops it. */
    onReconnect: (listener) => store.subscribe(({ offline }) => !offline && listener()),
    start() {
      const unsubscribe = network.subscribe((connected) => (connected ? probe() : setOffline(true)));
      const timer = setInterval(() => store.getState().offline && probe(), PROBE_EVERY);
      probe();
      return () => {
        unsubscribe();
        clearInterval(timer);
      };
    },
  };
}
