import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { SECOND } from '../../../rules/time.js';
import { logFault } from '../failures.js';
import { useCore } from '../services/context.js';

const PROBE_EVERY = 10 * SECOND;

/** Every request passes through here, so `offline` follows what really happens as well as the network's word. */
export function createConnection({ backend, network }, clock) {
  const store = createStore(() => ({ offline: false, health: null }));
  let answers = 0;
  let disconnections = 0;

  const setOffline = (offline) => offline !== store.getState().offline && store.setState({ offline });

  /** As `backend.request`. A `slow` one can wait on an outside service, so its timeout proves nothing. */
  async function request(path, { slow = false, ...options } = {}) {
    const [answersBefore, disconnectionsBefore] = [answers, disconnections];
    function noteAnswer() {
      answers += 1;
      // An answer that was on its way when the network went says nothing of the network now.
      if (disconnections === disconnectionsBefore) setOffline(false);
    }

    const sentAt = Date.now();
    try {
      const answer = await backend.request(path, options);
      if (answer.serverTime) clock.correct(answer.serverTime, Date.now() - sentAt);
      noteAnswer();
      return answer;
    } catch (error) {
      if (error.kind !== 'unreachable') noteAnswer();
      else if (slow || answers > answersBefore) probe();
      else setOffline(true);
      throw error;
    }
  }

  function noteDisconnection() {
    disconnections += 1;
    setOffline(true);
  }

  let probing = null;
  function probe() {
    probing ??= request('/health')
      .then(({ body }) => store.setState({ health: body }))
      .catch(logFault)
      .finally(() => (probing = null));
  }

  return {
    ...store,
    request,
    probe,
    /** Calls `listener` whenever the server can be reached again. Gives a function that stops it. */
    onReconnect: (listener) =>
      store.subscribe(({ offline }, before) => before.offline && !offline && listener()),
    start() {
      const unsubscribe = network.subscribe((connected) => (connected ? probe() : noteDisconnection()));
      const timer = setInterval(() => store.getState().offline && probe(), PROBE_EVERY);
      probe();
      return () => {
        unsubscribe();
        clearInterval(timer);
      };
    },
  };
}

export const useOffline = () => useStore(useCore().connection, (state) => state.offline);
