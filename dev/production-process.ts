import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { DEVELOPMENT_VARIABLES } from './config';
import { getFreePort } from './free-port';
import { LOOPBACK_HOST } from './simulators/listen';

const HEALTH_POLL_INTERVAL_MS = 100;
const ENTRY_PATH = fileURLToPath(new URL('../apps/server/src/main.ts', import.meta.url));

/** Those of `npm start`. The first two make V8 collect garbage sooner, which lowers the peak RSS. */
export const PRODUCTION_NODE_OPTIONS = [
  '--max-semi-space-size=8',
  '--heap-growing-percent=30',
  '--import',
  'tsx',
];

export interface ProductionProcess {
  url: string;
  hasExited: () => boolean;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

async function isHealthy(url: string): Promise<boolean> {
  const response = await fetch(`${url}/healthz`).catch(() => undefined);
  return response?.ok ?? false;
}

/** Runs the production entry point in a process of its own, by default on a free port. */
export async function startProductionProcess(
  variables: Record<string, string>,
): Promise<ProductionProcess> {
  const port = variables.PORT ?? String(await getFreePort());
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const logLevel = process.env.LOG_LEVEL ?? 'silent';
  const subprocess = execa(process.execPath, [...PRODUCTION_NODE_OPTIONS, ENTRY_PATH], {
    env: {
      ...DEVELOPMENT_VARIABLES,
      LOG_LEVEL: logLevel,
      PUBLIC_URL: url,
      PORT: port,
      ...variables,
    },
    stdout: 'inherit',
    reject: false,
  });

  function hasExited(): boolean {
    return subprocess.exitCode !== null || subprocess.signalCode !== null;
  }

  while (!(await isHealthy(url))) {
    if (hasExited()) throw new Error(`The server exited at startup: ${(await subprocess).stderr}`);
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  return {
    url,
    hasExited,
    async stop(signal = 'SIGTERM') {
      subprocess.kill(signal);
      await subprocess;
    },
  };
}
