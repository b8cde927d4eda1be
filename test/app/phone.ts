import path from 'node:path';
import type { ServerEvent } from '@homeward/contracts/realtime';
import { AppProviders } from '@homeward/mobile/src/app-providers';
import { loadServices } from '@homeward/mobile/src/services/load-services';
import { act, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { createElement } from 'react';
import { AppState } from 'react-native';
import { buildAccount, buildBinding, buildDoor } from './builders';
import { createFakeDependencies } from './fake-dependencies';
import { createFakeRealtimeServer } from './fake-realtime-server';
import { buildPage, StubApi } from './stub-api';

const ROUTES_DIRECTORY = path.join(__dirname, '../../apps/mobile/src/app');
/** Long enough for the WebSocket to connect and for the first queries to finish. */
const STARTUP_DURATION_MS = 100;
const CACHE_WRITE_DELAY_MS = 2_000;

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Taps the last match, which is the one in an open sheet. */
export async function tapControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await userEvent.press(controls.at(-1));
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/**
 * A phone in English, with the whole app on fake dependencies and fake timers. Its user is signed in
 * as an active owner with one door, unless the options say otherwise.
 */
export function createPhone({
  isSignedIn = true,
  bindings = [buildBinding()],
  doors = [buildDoor()],
} = {}) {
  const api = new StubApi();
  const realtime = createFakeRealtimeServer();
  const connectivityListeners = new Set<(isConnected: boolean) => void>();
  const appStateListeners = new Set<(state: string) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const dependencies = {
    ...createFakeDependencies(),
    network: {
      fetch: (request, { signal }) => api.handleRequest(request, signal),
      uploadFile: jest.fn((request, { signal }) => api.handleRequest(request, signal)),
      WebSocket: realtime.WebSocket,
      subscribeToConnectivity(listener) {
        connectivityListeners.add(listener);
        listener(api.isReachable);
        return () => connectivityListeners.delete(listener);
      },
    },
  };

  if (isSignedIn)
    dependencies.secureStorage.values.set('credentials', '{"sessionToken":"test-token"}');
  api.stubRoute('GET /account', buildAccount());
  api.stubRoute('GET /bindings', buildPage(bindings));
  api.stubRoute('GET /bindings/:id/doors', buildPage(doors));

  async function launchApp(initialUrl = '/') {
    jest.useFakeTimers();
    const services = await loadServices(dependencies);
    await renderRouter(ROUTES_DIRECTORY, {
      initialUrl,
      wrapper: ({ children }) => createElement(AppProviders, { services }, children),
    });
    await advanceTime(STARTUP_DURATION_MS);
  }

  return {
    ...dependencies,
    api,
    realtime,
    launchApp,
    async closeApp() {
      await advanceTime(CACHE_WRITE_DELAY_MS);
      await screen.unmount();
    },
    receiveEvent: (event: ServerEvent) => act(() => realtime.sendEvent(event)),
    setAppState: (state: string) =>
      act(() => {
        AppState.currentState = state;
        appStateListeners.forEach((listener) => listener(state));
      }),
    setConnected: (isConnected: boolean) =>
      act(() => {
        api.isReachable = isConnected;
        connectivityListeners.forEach((listener) => listener(isConnected));
      }),
  };
}
