import { addEventListener, configure } from '@react-native-community/netinfo';
import { createNativeNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
globalThis.WebSocket = jest.fn();

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  createNativeNetwork().subscribeToConnectivity(listener);

  addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedValue);
});

it('turns the reachability probe off', () => {
  createNativeNetwork();

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
