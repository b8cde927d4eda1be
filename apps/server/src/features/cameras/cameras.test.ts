import { randomUUID } from 'node:crypto';
import { createCompound, createStaff, listAuditActions } from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';
import { updateBinding } from '../bindings/repository';

const server = await startTestServer({
  cameraGateway: { openStream: async ({ token }) => `token=${token}` },
});
let compound;
let admin;

beforeEach(async () => {
  compound = await createCompound(server);
  admin = await createStaff(compound);
});

function addCamera(streamUrl = 'rtsp://admin:camera-secret@127.0.0.1/stream') {
  return admin.post(`${compound.path}/cameras`, { name: '南门', streamUrl });
}

it.each([
  ['rtsp://192.0.2.1/stream', 'addressOutsideDeviceSubnets'],
  ['rtsp://127.0.0.1@192.0.2.1/stream', 'addressOutsideDeviceSubnets'],
  ['rtsp://camera.example/stream', 'invalidRequest'],
  ['rtsp://127.0.0.1:99999/stream', 'invalidRequest'],
  ['http://127.0.0.1/stream', 'invalidRequest'],
])('refuses %s with %s', async (streamUrl, expectedCode) => {
  expect((await addCamera(streamUrl)).body.code).toBe(expectedCode);
});

it("keeps a camera's password out of responses and plain columns", async () => {
  const responses = [await addCamera(), await admin.get(`${compound.path}/cameras`)];

  const rows = await server.database.selectFrom('cameras').selectAll().execute();

  expect(JSON.stringify(responses) + rows.flatMap(Object.values).join()).not.toContain(
    'camera-secret',
  );
});

describe('a view', () => {
  let gatewayRequest;

  beforeEach(async () => {
    const { id } = (await addCamera()).body;
    const view = await admin.post(`${compound.path}/cameras/${id}/views`);
    gatewayRequest = { action: 'read', path: id, query: view.body.playlistUrl };
  });

  async function getAuthorizationStatus(overrides = {}) {
    return (
      await server.anonymous.post('/camera-gateway/authorizations', {
        ...gatewayRequest,
        ...overrides,
      })
    ).status;
  }

  it('is authorized for the gateway', async () => {
    expect(await getAuthorizationStatus()).toBe(204);
  });

  it('is recorded in the audit log', async () => {
    expect(await listAuditActions(compound)).toEqual(['cameraAdded', 'cameraViewed']);
  });

  it.each([{ action: 'publish' }, { path: randomUUID() }, { query: '' }])(
    'is refused with %j',
    async (overrides) => {
      expect(await getAuthorizationStatus(overrides)).toBe(401);
    },
  );

  it('is refused after five minutes', async () => {
    server.clock.advanceBy({ minutes: 5 });

    expect(await getAuthorizationStatus()).toBe(401);
  });

  it('is refused once the viewer has lost the role', async () => {
    await updateBinding(server.database, admin.bindingId, { staffRoles: ['finance'] });

    expect(await getAuthorizationStatus()).toBe(401);
  });
});
