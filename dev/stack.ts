import type { Api } from '@homeward/server/http/http-server';
import { createProductionDependencies } from '@homeward/server/production-dependencies';
import { createServer, type Server } from '@homeward/server/server';
import { loadDevelopmentConfig } from './config';
import { createFakeCameraGateway, serveCameraClips } from './fakes/fake-camera-gateway';
import { seedIfEmpty } from './seed';
import { type SimulatedDoor, startSimulatedDoors } from './simulated-doors';
import { type SmtpInbox, startSmtpInbox } from './simulators/smtp-inbox';

export interface DevelopmentStack {
  server: Server;
  apiUrl: string;
  inbox: SmtpInbox;
  doors: SimulatedDoor[];
  stop: () => Promise<void>;
}

/** The preview runs on its own loopback port. A phone has no origin, so production needs no CORS. */
export function allowPreviewOrigin(http: Api): void {
  http.options('/*', { config: { access: 'public' }, schema: { hide: true } }, (_request, reply) =>
    reply.status(204).send(),
  );
  http.addHook('onSend', (request, reply, _payload, done) => {
    const { origin = '' } = request.headers;
    if (/^http:\/\/(localhost|127\.0\.0\.1):\d+$/.test(origin)) {
      void reply.headers({
        'access-control-allow-origin': origin,
        'access-control-allow-headers': 'authorization, content-type',
        'access-control-allow-methods': '*',
        'access-control-expose-headers': '*',
        'access-control-max-age': '600',
      });
    }
    done();
  });
}

/** The real server with the demo data, a local SMTP server and simulated door controllers. */
export async function startDevelopmentStack(
  variables: Parameters<typeof loadDevelopmentConfig>[0],
): Promise<DevelopmentStack> {
  const inbox = await startSmtpInbox();
  const config = loadDevelopmentConfig({ SMTP_URL: inbox.url, ...variables });
  const dependencies = createProductionDependencies(config);
  const server = await createServer({
    ...dependencies,
    cameraGateway: dependencies.cameraGateway ?? createFakeCameraGateway(config.publicUrl),
  });
  serveCameraClips(server.http);
  allowPreviewOrigin(server.http);

  await seedIfEmpty(server.context);
  const doors = await startSimulatedDoors(server.context);
  const apiUrl = await server.listen();
  await server.startWorkers();

  return {
    server,
    apiUrl,
    inbox,
    doors,
    async stop() {
      await server.close();
      await Promise.all([inbox.stop(), ...doors.map((door) => door.simulator.stop())]);
    },
  };
}
