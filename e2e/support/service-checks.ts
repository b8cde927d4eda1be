import { listServiceChecks } from '@homeward/server/adapters/service-checks';
import type { Config } from '@homeward/server/config';

/** Runs the checks of `check-config` whose name contains `serviceName`, and returns their results. */
export async function runServiceChecks(config: Config, serviceName: string) {
  const checks = listServiceChecks(config).filter(({ name }) => name.includes(serviceName));
  return Promise.all(checks.map(({ runCheck }) => runCheck().then(() => 'ok', String)));
}
