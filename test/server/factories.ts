import { randomUUID } from 'node:crypto';
import type { StaffRole } from '@homeward/contracts/bindings';
import { createDoor } from '@homeward/server/features/doors/service';
import { createSession } from '@homeward/server/features/sessions/service';
import sharp from 'sharp';
import {
  insertCompound,
  insertDefaultDoors,
  insertResident,
  insertStaff,
  insertUnit,
  insertUser,
  type ResidentOptions,
} from '../../dev/seed/records';
import { createApiClient } from './api-client';
import { RelaySimulator } from './simulators';
import type { TestServer } from './test-server';

export type TestCompound = Awaited<ReturnType<typeof createCompound>>;

let phoneNumberCount = 0;

/** Returns a national number that no other test in this file uses. */
export function generatePhoneNumber() {
  phoneNumberCount += 1;
  return `139${String(phoneNumberCount).padStart(8, '0')}`;
}

export async function createUser(server: TestServer, overrides = {}) {
  const phoneNumber = generatePhoneNumber();
  const user = { phoneNumber: `+86${phoneNumber}`, displayName: '测试住户', ...overrides };
  const userId = await insertUser(server.context, user);
  const sessionToken = await createSession(server.context, userId, 'Test phone');
  return { userId, phoneNumber, sessionToken, ...createApiClient(server, sessionToken) };
}

/** Creates a door with a simulated controller. Existing bindings do not get access to it. */
export async function createSimulatedDoor(
  { server, compoundId }: { server: TestServer; compoundId: string },
  name = '东门',
) {
  const simulator = await RelaySimulator.start();
  server.addCleanup(() => simulator.stop());
  const { connection } = simulator;
  const id = await createDoor(server.context, { compoundId, name, kind: 'gate', connection });
  return { id, name, simulator };
}

/** Creates a compound with building 6, unit 2, and one door that is the unit's default. */
export async function createCompound(server: TestServer, overrides = {}) {
  const compoundId = await insertCompound(server.context, {
    name: '测试小区',
    streetAddress: '示例路1号',
    propertyPhoneNumber: '0571-00000000',
    ...overrides,
  });
  const unit = await insertUnit(server.context, { compoundId, buildingName: '6', unitName: '2' });
  const door = await createSimulatedDoor({ server, compoundId }, '南门');
  await insertDefaultDoors(server.context, unit, [door.id]);
  return { ...unit, server, door, path: `/compounds/${compoundId}` };
}

/** Creates the signed-in, active owner of room 1203, unless `options` say otherwise. */
export async function createResident(
  { server, compoundId, unitId }: TestCompound,
  { user: userOverrides, ...options }: ResidentOptions & { user?: object } = {},
) {
  const user = await createUser(server, userOverrides);
  const binding = await insertResident(server.context, {
    userId: user.userId,
    compoundId,
    unitId,
    roomNumber: '1203',
    ...options,
  });
  return { ...user, ...binding, path: `/bindings/${binding.bindingId}` };
}

export async function createStaff(
  { server, compoundId }: TestCompound,
  staffRole: StaffRole = 'admin',
  userOverrides = {},
) {
  const user = await createUser(server, { displayName: '测试员工', ...userOverrides });
  const bindingId = await insertStaff(server.context, {
    compoundId,
    userId: user.userId,
    staffRoles: [staffRole],
  });
  return { ...user, bindingId, path: `/bindings/${bindingId}` };
}

export function buildImage({ width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export async function uploadPhoto(user): Promise<string> {
  const response = await user.uploadFile('/photos', await buildImage().jpeg().toBuffer());
  return response.body.id;
}

export function tapDoor(resident, door: { id: string }, requestId: string = randomUUID()) {
  return resident.post(`/doors/${door.id}/open`, { bindingId: resident.bindingId, requestId });
}

export async function getOwnBinding(resident) {
  const response = await resident.get('/bindings');
  return response.body.items.find((binding) => binding.id === resident.bindingId);
}

export async function listAuditActions({ server, compoundId }: TestCompound) {
  const entries = await server.database
    .selectFrom('auditEntries')
    .select('action')
    .where('compoundId', '=', compoundId)
    .orderBy('id')
    .execute();
  return entries.map((entry) => entry.action);
}
