import {
  createCompound,
  createResident,
  createStaff,
  tapDoor,
} from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';

const server = await startTestServer();

const scopedRoutes = Object.entries(server.http.swagger().paths)
  .filter(([path]) => /\{bindingId\}|\{compoundId\}\//.test(path))
  .flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => [method, path.replace('/api/v1', '')]),
  );

let compound;
let otherAdmin;

beforeEach(async () => {
  compound = await createCompound(server);
  otherAdmin = await createStaff(await createCompound(server));
});

it.each(scopedRoutes)("forbids %s %s to another compound's admin", async (method, route) => {
  const resident = await createResident(compound);
  const path = route
    .replace('{compoundId}', compound.compoundId)
    .replace(/\{\w+\}/g, resident.bindingId);

  expect((await otherAdmin[method](path, {})).status).toBe(403);
});

it.each([
  ['get', 'applications/{id}', 'pending', undefined],
  ['post', 'applications/{id}/approve', 'pending', {}],
  ['post', 'applications/{id}/reject', 'pending', { reason: '房号有误' }],
  ['get', 'residents/{id}', 'active', undefined],
  ['put', 'residents/{id}', 'active', { doorIds: [] }],
  ['post', 'residents/{id}/status-changes', 'active', { action: 'remove' }],
])("answers %s %s with 404 for another compound's binding", async (method, route, status, body) => {
  const admin = await createStaff(compound);
  const { bindingId } = await createResident(await createCompound(server), { status });

  const response = await admin[method](
    `${compound.path}/${route.replace('{id}', bindingId)}`,
    body,
  );

  expect(response.status).toBe(404);
});

it("does not open another compound's door", async () => {
  const response = await tapDoor(otherAdmin, compound.door);

  expect([response.status, compound.door.simulator.openCount]).toEqual([403, 0]);
});
