import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import { getQrWindow, signToken, TOKEN_KINDS } from '@homeward/contracts/qr-codes';
import type { ServerContext } from '@homeward/server/context';
import { hashToken } from '@homeward/server/crypto/tokens';
import { findControlledDoor } from '@homeward/server/features/doors/controller-repository';
import {
  findGateUnitByKeyHash,
  insertGateUnit,
} from '@homeward/server/features/gate-units/repository';
import { createStaticToken, deriveQrKey } from '@homeward/server/features/qr-codes/tokens';
import { listUnexpiredPasses } from '@homeward/server/features/visitor-passes/repository';
import type { FastifyInstance } from 'fastify';
import { buildGateUnit } from '../gate-unit-build';
import { DEMO_CARD_NUMBERS } from '../seed/credentials';
import { DEMO_ACCOUNTS } from '../seed/demo-accounts';
import type { DevelopmentStack } from '../stack';

const ENTRY_DIRECTORY = new URL('../gate-unit/', import.meta.url);

/** Pairs the demo gate unit with the first door, unless an earlier start has. */
async function ensureGateUnitKey({
  server: { context },
  doors,
}: DevelopmentStack): Promise<string> {
  const { database, clock, keyring } = context;
  const door = doors[0] && (await findControlledDoor(database, doors[0].id));
  const gateUnitKey = keyring.hashText(`demoGateUnit:${door?.id}`).toString('hex');
  const keyHash = hashToken(gateUnitKey);
  if (door && !(await findGateUnitByKeyHash(database, keyHash))) {
    const now = clock.now();
    await insertGateUnit(database, {
      compoundId: door.compoundId,
      doorId: door.id,
      keyHash,
      pairingExpiresAt: now,
      lastSeenAt: now,
    });
  }
  return gateUnitKey;
}

/** Returns the demo owner's credentials and passes, as a reader would type them. */
async function listDemoCredentials(
  context: ServerContext,
): Promise<{ name: string; text: string }[]> {
  const now = context.clock.now();
  const owner = await context.database
    .selectFrom('bindings')
    .innerJoin('users', 'users.id', 'userId')
    .select(['bindings.id', 'qrKeyVersion'])
    .where('phoneNumber', '=', `+86${DEMO_ACCOUNTS.owner.phoneNumber}`)
    .orderBy('bindings.id')
    .executeTakeFirst();
  if (!owner) return [];

  const [key, window] = [deriveQrKey(context, owner), getQrWindow(now.getTime())];
  const passes = await listUnexpiredPasses(context.database, owner.id, now);
  return [
    {
      name: 'Owner’s QR code',
      text: signToken({ kind: TOKEN_KINDS.resident, id: owner.id }, key, window),
    },
    {
      name: 'Owner’s health code',
      text: signToken({ kind: TOKEN_KINDS.healthCode, id: owner.id }, key, window),
    },
    { name: 'Owner’s ID card', text: DEMO_CARD_NUMBERS.ownerIdCard },
    ...passes.map(({ id, visitorName }) => ({
      name: `Pass of ${visitorName}`,
      text: createStaticToken(context, { kind: TOKEN_KINDS.visitorPass, id }),
    })),
  ];
}

export async function registerGateUnitRoutes(
  http: FastifyInstance,
  stack: DevelopmentStack,
): Promise<void> {
  const { context } = stack.server;
  const gateUnitKey = await ensureGateUnitKey(stack);
  await buildGateUnit(ENTRY_DIRECTORY);
  await http.register(staticFiles, {
    root: fileURLToPath(new URL('dist', ENTRY_DIRECTORY)),
    prefix: '/gate/',
    decorateReply: false,
  });

  http.get('/api/gate-unit', () => ({ apiUrl: context.config.publicUrl, gateUnitKey }));
  http.get('/api/credentials', async () => ({ items: await listDemoCredentials(context) }));
}
