import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { z } from 'zod';
import { DependenciesContext, type GateDependencies } from './dependencies';
import { GateUnit } from './gate-unit';
import './styles/base.css';
import './styles/screens.css';

export function startGateUnit(dependencies: GateDependencies): void {
  // The page's content security policy forbids `eval`.
  z.config({ jitless: true });
  // By default an offline mutation is paused and sent later, which could open the door unattended.
  const requestOptions = { networkMode: 'always', retry: false } as const;
  const queryClient = new QueryClient({
    defaultOptions: { queries: requestOptions, mutations: requestOptions },
  });

  createRoot(document.body).render(
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={queryClient}>
        <GateUnit />
      </QueryClientProvider>
    </DependenciesContext>,
  );
}
