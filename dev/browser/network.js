import { currentSwitches, onSwitch } from './switches.js';

/** The browser's own connection, unless the dev panel says offline. */
export const withOfflineSwitch = (network) => ({
  subscribe(onConnected) {
    let connected = true;
    const report = () => onConnected(connected && !currentSwitches().offline);
    const stopSwitch = onSwitch((switches) => switches.offline, report);
    const stopNetwork = network.subscribe((isConnected) => {
      connected = isConnected;
      report();
    });
    return () => {
      stopSwitch();
      stopNetwork();
    };
  },
});

export async function fetchUnlessOffline(...request) {
  if (currentSwitches().offline) throw new Error('The dev panel has switched the connection off');
  return fetch(...request);
}
