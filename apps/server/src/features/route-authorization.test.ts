import { randomUUID } from 'node:crypto';
import { createCallers } from '@homeward/test/server/callers';
import { ALLOWED_CALLERS } from '@homeward/test/server/route-table/index';
import { describeRoutes } from '@homeward/test/server/routes';
import { startTestServer } from '@homeward/test/server/test-server';

const server = await startTestServer();
const routes = describeRoutes(server);
const bindingRoutes = routes.filter(({ path }) => path.startsWith('/bindings/{bindingId}'));

/** Returns the names of the callers that pass authorization. Record IDs match no record. */
async function listAllowedCallers({ method, path }, selectPathOwner) {
  const { compound, callers } = await createCallers(server);
  const allowedNames = [];
  for (const [name, caller] of Object.entries(callers)) {
    const { body } = await caller[method](
      path
        .replace('/bindings/{bindingId}', selectPathOwner(caller, callers).path ?? '$&')
        .replace('{compoundId}', compound.compoundId)
        .replace(/\{\w+\}/g, randomUUID()),
    );
    if (!['unauthenticated', 'forbidden'].includes(body.code)) allowedNames.push(name);
  }
  return allowedNames;
}

it('has a row in the table for each route, and no other row', () => {
  expect([...ALLOWED_CALLERS.keys()].sort()).toEqual(routes.map(({ name }) => name).sort());
});

it.each(routes)("allows $name to the table's callers only", async (route) => {
  const allowedNames = await listAllowedCallers(route, (caller) => caller);

  expect(allowedNames).toEqual(ALLOWED_CALLERS.get(route.name));
});

it.each(bindingRoutes)("allows $name on the owner's binding to nobody else", async (route) => {
  const allowedNames = await listAllowedCallers(route, (_caller, { owner }) => owner);

  expect(allowedNames).toEqual(['owner']);
});
