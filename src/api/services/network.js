import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // By default NetInfo probes a Google address every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (onConnected) => NetInfo.addEventListener((state) => onConnected(state.isConnected !== false)),
  };
}
