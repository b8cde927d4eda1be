import { createSession } from '@homeward/server/features/sessions/service';
import fc from 'fast-check';
import { seedIfEmpty } from '../../dev/seed';
import { startSimulatedDoors } from '../../dev/simulated-doors';
import { runSequentially } from '../repetition';
import { toCoordinates } from './alarm-factories';
import { createApiClient } from './api-client';
import { buildSchemaArbitrary, mutateValue } from './arbitraries';
import { ID_CARD_NUMBER, requestGateUnitKey } from './credential-factories';
import { createRouteRecords } from './fuzz-records';
import { createIdLookup } from './id-lookup';
import type { TestServer } from './test-server';

const IDS_PER_TABLE = 4;

/** No hostile value is a valid host or port, so the server can reach only the simulators. */
function buildFieldArbitraries(simulatorConnections) {
  const connection = fc.constantFrom(...simulatorConnections);
  return {
    connection,
    streamUrl: connection.map(({ host, port }) => `rtsp://${host}:${port}/live`),
    requestId: fc.uuid(),
    cardNumber: fc.constant(ID_CARD_NUMBER),
    email: fc.constant('resident@mail.example'),
    timeZone: fc.constantFrom('Asia/Shanghai', 'Asia/Urumqi'),
    fence: fc.constant(
      [
        [0, 0],
        [200, 0],
        [0, 200],
      ].map((point) => toCoordinates(point)),
    ),
    urlTemplate: fc.constant('https://tiles.example/{z}/{x}/{y}.png'),
    startsAt: fc.constant('2060-01-08T12:00:00.000Z'),
    endsAt: fc.constant('2060-01-08T14:00:00.000Z'),
  };
}

function getCallerRole({ name, path }) {
  if (name === 'DELETE /account') return 'tenant';
  if (path.startsWith('/gate-unit')) return 'gateUnit';
  return path.startsWith('/compounds/') ? 'admin' : 'owner';
}

/** The demo data, and requests that are valid for it except in at most one value. */
export async function createFuzzTarget(server: TestServer) {
  const { people } = await seedIfEmpty(server.context);
  const doors = await startSimulatedDoors(server.context);
  afterAll(() => Promise.all(doors.map((door) => door.simulator.stop())));
  const { compoundId } = people.admin;
  const fieldArbitraries = buildFieldArbitraries(doors.map((door) => door.simulator.connection));

  async function createCaller(role: 'owner' | 'admin' | 'tenant') {
    const sessionToken = await createSession(server.context, people[role].userId, null);
    return { ...people[role], sessionToken, ...createApiClient(server, sessionToken) };
  }

  async function createGateUnitClient() {
    const admin = await createCaller('admin');
    const gateUnitKey = await requestGateUnitKey(admin, `/compounds/${compoundId}`, doors[0].id);
    return createApiClient(server, gateUnitKey);
  }

  async function prepareRoute({ name, path }) {
    const role = getCallerRole({ name, path });
    const records = await createRouteRecords(server, path);
    if (records) return { client: records.callers[role], fixedIds: records.fixedIds };

    const client = role === 'gateUnit' ? await createGateUnitClient() : await createCaller(role);
    // The owner's binding must outlast the other routes.
    const isOwnerPath = path.startsWith('/bindings/') && name !== 'DELETE /bindings/{bindingId}';
    const fixedIds = {
      compoundId,
      bindingId: (isOwnerPath ? people.owner : people.family).bindingId,
      memberId: people.family.bindingId,
    };
    return { client, fixedIds };
  }

  async function buildRequestArbitrary({ operation }, fixedIds) {
    const listIds = await createIdLookup(server, IDS_PER_TABLE);

    function getIdArbitrary(fieldName) {
      const ids = fixedIds[fieldName] ? [fixedIds[fieldName]] : listIds(fieldName);
      return ids.length > 0 ? fc.constantFrom(...ids) : fc.uuid({ version: 7 });
    }

    const parameters = operation.parameters ?? [];
    const body = Object.values(operation.requestBody?.content ?? {})[0]?.schema;
    const fields = [
      ...parameters,
      ...(body ? [{ name: 'body', schema: body, required: true }] : []),
    ];
    const validRequest = buildSchemaArbitrary(
      {
        type: 'object',
        properties: Object.fromEntries(fields.map((field) => [field.name, field.schema])),
        required: fields.filter((field) => field.required).map((field) => field.name),
      },
      { getIdArbitrary, fieldArbitraries },
    );
    const withBadBody = validRequest.chain((request) =>
      mutateValue(request.body).map((badBody) => ({ ...request, body: badBody })),
    );
    return fc.oneof(
      validRequest,
      validRequest.chain(mutateValue),
      ...(body ? [withBadBody, withBadBody] : []),
    );
  }

  function sendRequests(client, route, requests) {
    return runSequentially(requests.length, async (index) => {
      const { body, ...parameters } = Object(requests[index]);
      const path = route.path.replace(/\{(\w+)\}/g, (_match, name) =>
        encodeURIComponent(String(parameters[name]).toWellFormed()),
      );
      const query = Object.entries(parameters).filter(([name]) =>
        route.operation.parameters?.some(
          (parameter) => parameter.name === name && parameter.in === 'query',
        ),
      );
      const url = `${path}?${new URLSearchParams(query)}`;
      return route.operation.requestBody?.content['multipart/form-data']
        ? client.uploadFile(url, Buffer.from(JSON.stringify({ body })))
        : client[route.method](url, JSON.stringify(body));
    });
  }

  /** Sends generated requests to the route, and returns each with its response. */
  async function fuzzRoute(route, sampling: fc.Parameters) {
    const { client, fixedIds } = await prepareRoute(route);
    const requests = fc.sample(await buildRequestArbitrary(route, fixedIds), sampling);
    const responses = await sendRequests(client, route, requests);
    return responses.map(({ status, body }, index) => ({
      request: requests[index],
      status,
      code: body.code,
    }));
  }

  return { fieldArbitraries, createCaller, fuzzRoute };
}
