// An outsider passes each route's own check, and names records and files of the demo data.
import { jest } from '@jest/globals';
import { runSequentially } from '@homeward/test/repetition';
import { buildSchemaArbitrary } from '@homeward/test/server/arbitraries';
import { createCompound, createResident, createStaff } from '@homeward/test/server/factories';
import { createFuzzTarget } from '@homeward/test/server/fuzzing';
import { createIdLookup } from '@homeward/test/server/id-lookup';
import { describeRoutes } from '@homeward/test/server/routes';
import { startTestServer } from '@homeward/test/server/test-server';
import fc from 'fast-check';

const SEED = 20_270_108;
const IDS_PER_TABLE = 30;
const SCOPE_PATTERN = /^\/(bindings|compounds)\/\{\w+\}/;
const SHARED_RECORD_PATTERN = /\{(noticeId|postId|productId|compoundId)\}/;

jest.setTimeout(120_000);
const server = await startTestServer();
const { createCaller, fieldArbitraries } = await createFuzzTarget(server);
const demoOwner = await createCaller('owner');
const listIds = await createIdLookup(server, IDS_PER_TABLE);
const recordRoutes = describeRoutes(server).filter(({ path }) =>
  path.replace(SCOPE_PATTERN, '').includes('Id}'),
);

function expandPath(path) {
  const [placeholder, fieldName] = /\{(\w+)\}/.exec(path) ?? [];
  if (!placeholder) return [path];
  return listIds(fieldName).flatMap((id) => expandPath(path.replace(placeholder, id)));
}

/** An empty list and a missing care flag reveal nothing. */
function isAccepted({ status, body }) {
  return status < 300 && body.items?.length !== 0 && body.careFlag !== null;
}

async function listAcceptedPaths({ method, path, operation }, caller, scope, ownId) {
  const paths = expandPath(path.replace(SCOPE_PATTERN, scope.path));
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  const bodies = fc.sample(
    bodySchema
      ? buildSchemaArbitrary(bodySchema, {
          getIdArbitrary: () => fc.constant(ownId),
          fieldArbitraries,
        })
      : fc.constant(),
    { seed: SEED, numRuns: paths.length },
  );
  const responses = await runSequentially(paths.length, (index) =>
    caller[method](paths[index], bodies[index]),
  );
  return paths.filter((_path, index) => isAccepted(responses[index]));
}

it.each(recordRoutes.filter(({ path }) => path.startsWith('/compounds')))(
  "refuses $name to another compound's admin",
  async (route) => {
    const compound = await createCompound(server);
    const admin = await createStaff(compound);

    expect(await listAcceptedPaths(route, admin, compound, compound.door.id)).toEqual([]);
  },
);

it.each(recordRoutes.filter(({ path }) => !path.startsWith('/compounds')))(
  "refuses $name to another compound's resident",
  async (route) => {
    const compound = await createCompound(server);
    const resident = await createResident(compound);

    expect(await listAcceptedPaths(route, resident, resident, compound.door.id)).toEqual([]);
  },
);

it.each(recordRoutes.filter(({ path }) => !SHARED_RECORD_PATTERN.test(path)))(
  'refuses $name to a neighbor',
  async (route) => {
    const unit = await server.database
      .selectFrom('bindings')
      .select(['compoundId', 'unitId'])
      .where('id', '=', demoOwner.bindingId)
      .executeTakeFirstOrThrow();
    const neighbor = await createResident({ server, ...unit }, { roomNumber: '9901' });

    expect(await listAcceptedPaths(route, neighbor, neighbor, listIds('doorId')[0])).toEqual([]);
  },
);
