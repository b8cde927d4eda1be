import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Network } from '../ports/network';

export function createNativeNetwork(): Network {
  // NetInfo's reachability probe requests a Google URL, which mainland China blocks.
  configure({ reachabilityShouldRun: () => false });

  return {
    fetch: (request, init) => fetch(request, init),
    WebSocket,
    // An unknown state counts as connected, so that it never stops a request.
    subscribeToConnectivity: (listener) =>
      addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
