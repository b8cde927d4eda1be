import { toCoordinates } from '@homeward/test/server/alarm-factories';
import { createCompound, createStaff } from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';

const EMPTY_MAP = { fence: null, buildings: [], gates: [], tiles: null };
const TILES = {
  urlTemplate: 'https://tiles.example.com/{z}/{x}/{y}.png',
  datum: 'gcj02',
  attribution: 'Example',
};
const [SOUTH_WEST, SOUTH, SOUTH_EAST, NORTH_EAST, NORTH_WEST] = [
  [0, 0],
  [50, 0],
  [100, 0],
  [100, 100],
  [0, 100],
].map(toCoordinates);

const server = await startTestServer();
let compound;
let admin;
let drawnMap;

beforeEach(async () => {
  compound = await createCompound(server);
  admin = await createStaff(compound);
  const [building] = (await admin.get(compound.path)).body.buildings;
  drawnMap = {
    fence: [SOUTH_WEST, SOUTH, SOUTH_EAST, NORTH_EAST],
    buildings: [{ id: building.id, name: '6', coordinates: NORTH_EAST }],
    gates: [{ id: compound.door.id, name: '南门', coordinates: SOUTH }],
    tiles: TILES,
  };
});

function saveMap(map: object) {
  return admin.put(`${compound.path}/map`, { ...EMPTY_MAP, ...map });
}

async function getMap(viewer = admin) {
  return (await viewer.get(`${viewer.path}/map`)).body;
}

it('saves the fence, landmarks and tiles', async () => {
  await saveMap(drawnMap);

  expect(await getMap()).toEqual(drawnMap);
});

it('clears what a later save omits', async () => {
  await saveMap(drawnMap);

  await saveMap(EMPTY_MAP);

  expect(await getMap()).toEqual(EMPTY_MAP);
});

it("does not move another compound's gate", async () => {
  const otherCompound = await createCompound(server);

  await saveMap({ gates: [{ id: otherCompound.door.id, coordinates: SOUTH }] });

  expect(await getMap(await createStaff(otherCompound))).toEqual(EMPTY_MAP);
});

it.each([
  ['crossing edges', [SOUTH_WEST, NORTH_EAST, SOUTH_EAST, NORTH_WEST], 'fenceCrossesItself'],
  [
    'a crossing closing edge',
    [SOUTH_WEST, SOUTH_EAST, NORTH_WEST, NORTH_EAST],
    'fenceCrossesItself',
  ],
  ['two vertices', [SOUTH_WEST, NORTH_EAST], 'fenceTooSmall'],
  ['collinear vertices', [SOUTH_WEST, SOUTH, SOUTH_EAST], 'fenceTooSmall'],
])('refuses a fence with %s', async (_description, fence, expectedCode) => {
  expect((await saveMap({ fence })).body.message).toContain(expectedCode);
});

it.each([
  'http://tiles.example.com/{z}/{x}/{y}.png',
  'https://tiles.example.com/{z}/{x}.png',
  'https://tiles.example.com/{z}/{x}/{y}.png?key={key}',
])('refuses the tile address %s', async (urlTemplate) => {
  expect((await saveMap({ tiles: { ...TILES, urlTemplate } })).body.message).toContain(
    'invalidTileUrl',
  );
});
