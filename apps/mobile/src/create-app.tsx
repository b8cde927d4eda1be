import { ExpoRoot } from 'expo-router';
import { type ComponentType, type ReactElement, Suspense, use } from 'react';
import { AppProviders } from './app-providers';
import type { AppDependencies } from './dependencies';
import { loadServices } from './services/load-services';

export function createApp(dependencies: AppDependencies): ComponentType {
  const servicesPromise = loadServices(dependencies);
  const routes = require.context('./app');

  function LoadedApp(): ReactElement {
    return (
      <AppProviders services={use(servicesPromise)}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }

  // The native splash screen covers the app until the root layout has rendered.
  return function App(): ReactElement {
    return (
      <Suspense>
        <LoadedApp />
      </Suspense>
    );
  };
}
