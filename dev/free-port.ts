import { randomInt } from 'node:crypto';
import getPort from 'get-port';
import { LOOPBACK_HOST } from './simulators/listen';

/** Prefers a port below the ephemeral range, which no other socket takes before the caller binds it. */
export function getFreePort(): Promise<number> {
  return getPort({ host: LOOPBACK_HOST, port: randomInt(11_000, 32_000) });
}
