import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import { checkDoorHealth } from '@homeward/server/features/doors/health-service';
import { fastify, type FastifyInstance } from 'fastify';
import { z } from 'zod';
import { DEMO_ACCOUNTS } from '../seed/demo-accounts';
import { LOOPBACK_HOST } from '../simulators/listen';
import { doorBehaviorSchema } from '../simulators/door-simulator';
import type { DevelopmentStack } from '../stack';
import { registerFaceTerminalRoutes } from './face-terminal-routes';
import { registerGateUnitRoutes } from './gate-unit-routes';
import { registerPaymentRoutes } from './payment-routes';

const doorUpdateSchema = z.object({ id: z.string(), behavior: doorBehaviorSchema });

/** It shows sign-in codes, so it listens on loopback only, even with --lan. */
export async function startControlPanel(
  stack: DevelopmentStack,
  port: number,
): Promise<FastifyInstance> {
  const http = fastify({ forceCloseConnections: true });
  await http.register(staticFiles, { root: fileURLToPath(new URL('./public', import.meta.url)) });

  registerFaceTerminalRoutes(http, stack);
  await registerGateUnitRoutes(http, stack);
  registerPaymentRoutes(http, stack);

  http.get('/api/accounts', () => ({ items: Object.values(DEMO_ACCOUNTS) }));
  http.get('/api/emails', () => ({ items: stack.inbox.emails }));

  http.get('/api/doors', () => ({
    items: stack.doors.map(({ simulator: { behavior, openCount, lastOpenedAt }, ...door }) => ({
      ...door,
      behavior,
      openCount,
      lastOpenedAt,
    })),
  }));

  http.patch('/api/doors', async (request, reply) => {
    const { id, behavior } = doorUpdateSchema.parse(request.body);
    await stack.doors.find((door) => door.id === id)?.simulator.setBehavior(behavior);
    await checkDoorHealth(stack.server.context);
    return reply.status(204).send();
  });

  await http.listen({ host: LOOPBACK_HOST, port });
  return http;
}
