import { createCompound, createUser } from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';

const server = await startTestServer();

it.each([
  ['兰庭', ['桂语兰庭']],
  ['%', []],
])('answers the search "%s" with %j', async (search, expectedNames) => {
  await createCompound(server, { name: '桂语兰庭' });
  const user = await createUser(server);

  const response = await user.get(`/compounds?search=${encodeURIComponent(search)}`);

  expect(response.body.items.map((compound) => compound.name)).toEqual(expectedNames);
});

it('lists buildings in numeric order', async () => {
  const { compoundId, path } = await createCompound(server);
  await server.database.insertInto('buildings').values({ compoundId, name: '10' }).execute();
  const user = await createUser(server);

  const response = await user.get(path);

  expect(response.body.buildings.map((building) => building.name)).toEqual(['6', '10']);
});
