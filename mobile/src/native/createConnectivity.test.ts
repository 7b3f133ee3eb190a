import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './createConnectivity';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
  (NetInfo.addEventListener as jest.Mock).mockImplementation(emitState => emitState({ isConnected }));
  const listener = jest.fn();

  createConnectivity().onChange(listener);

  expect(listener.mock.calls).toEqual([[expectedIsOnline]]);
});

it('turns off the third-party reachability request', () => {
  createConnectivity();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
