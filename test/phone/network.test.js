import { DeviceEventEmitter } from 'react-native';
import { MINUTE } from '../../rules/time.js';
import { createNetwork } from '../../src/api/services/network.js';

const report = (state) => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

test('follows the phone’s own word on the connection, and contacts nobody', async () => {
  jest.useFakeTimers();
  const fetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  const onConnected = jest.fn();
  const stop = createNetwork().subscribe(onConnected);
  await jest.advanceTimersByTimeAsync(5 * MINUTE);
  expect(onConnected).toHaveBeenLastCalledWith(true);

  report({ type: 'none', isConnected: false });
  expect(onConnected).toHaveBeenLastCalledWith(false);
  report({ type: 'unknown', isConnected: null });
  expect(onConnected).toHaveBeenLastCalledWith(true);
  report({ type: 'wifi', isConnected: true });
  await jest.advanceTimersByTimeAsync(5 * MINUTE);

  expect(fetch).not.toHaveBeenCalled();
  stop();
});
