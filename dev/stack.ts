import { getCompoundProfile } from '@homeward/server/features/compounds/repository';
import type { Api } from '@homeward/server/http/http-server';
import { createProductionDependencies } from '@homeward/server/production-dependencies';
import { createServer, type Server } from '@homeward/server/server';
import { loadDevelopmentConfig } from './config';
import { createFakeFaceRecognizer } from './fakes/fake-face-recognizer';
import { createFakeCameraGateway, serveCameraClips } from './fakes/fake-camera-gateway';
import { combineGateways, FakePaymentGateway } from './fakes/fake-payment-gateway';
import { seedIfEmpty } from './seed';
import { RIVERSIDE_PLAN } from './seed/compounds';
import { type SimulatedDoor, startSimulatedDoors } from './simulated-doors';
import { PaymentTerminalSimulator } from './simulators/payment-terminal';
import { type SmtpInbox, startSmtpInbox } from './simulators/smtp-inbox';

export interface DevelopmentStack {
  server: Server;
  apiUrl: string;
  inbox: SmtpInbox;
  doors: SimulatedDoor[];
  paymentTerminal: PaymentTerminalSimulator;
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

/** The preview shows checkout in a frame. A phone's WebView is no frame, so production forbids them. */
function allowCheckoutInFrame(http: Api): void {
  http.addHook('onSend', (request, reply, _payload, done) => {
    if (request.url.startsWith('/checkout/')) {
      reply.raw.removeHeader('x-frame-options');
      void reply.header(
        'content-security-policy',
        'frame-ancestors http://localhost:* http://127.0.0.1:*',
      );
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
  const fakeGateway = new FakePaymentGateway();

  async function usesFakeGateway(compoundId: string): Promise<boolean> {
    const { name } = await getCompoundProfile(server.context.database, compoundId);
    return name === RIVERSIDE_PLAN.compound.name;
  }

  const server = await createServer({
    ...dependencies,
    faceRecognizer: createFakeFaceRecognizer(),
    cameraGateway: dependencies.cameraGateway ?? createFakeCameraGateway(config.publicUrl),
    paymentGateway: combineGateways(dependencies.paymentGateway, fakeGateway, usesFakeGateway),
  });
  serveCameraClips(server.http);
  allowPreviewOrigin(server.http);
  allowCheckoutInFrame(server.http);

  await seedIfEmpty(server.context);
  const doors = await startSimulatedDoors(server.context);
  const apiUrl = await server.listen();
  server.startWorkers();

  return {
    server,
    apiUrl,
    inbox,
    doors,
    paymentTerminal: new PaymentTerminalSimulator(server, fakeGateway),
    async stop() {
      await server.close();
      await Promise.all([inbox.stop(), ...doors.map((door) => door.simulator.stop())]);
    },
  };
}
