import { createMappedCompound, toCoordinates } from '@homeward/test/server/alarm-factories';
import { createCompound, createResident } from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';
import fc from 'fast-check';
import { isInsideFence } from './rules';

const server = await startTestServer();

it('returns the fence, the buildings and the gates', async () => {
  const resident = await createResident(await createMappedCompound(server));

  const response = await resident.get(`${resident.path}/map`);

  expect(response.body).toMatchObject({
    fence: expect.arrayContaining([toCoordinates([200, 100])]),
    buildings: [{ name: '6', coordinates: toCoordinates([50, 50]) }, { name: '7' }],
    gates: [{ name: '南门' }],
  });
});

it('returns an empty map for a compound that has not drawn one', async () => {
  const resident = await createResident(await createCompound(server));

  const response = await resident.get(`${resident.path}/map`);

  expect(response.body).toEqual({ fence: null, buildings: [], gates: [], tiles: null });
});

function isBetween(value, min, max) {
  return value > min && value < max;
}

function isInUShape(east, north) {
  const isInNotch = isBetween(east, 100, 200) && north > 100;
  return isBetween(east, 0, 300) && isBetween(north, 0, 300) && !isInNotch;
}

it('treats a U-shaped fence as its square minus its notch', () => {
  const fence = [
    [0, 0],
    [300, 0],
    [300, 300],
    [200, 300],
    [200, 100],
    [100, 100],
    [100, 300],
    [0, 300],
  ].map(toCoordinates);
  const meters = fc.integer({ min: -50, max: 350 }).map((value) => value + 0.5);

  fc.assert(
    fc.property(meters, meters, (east, north) => {
      expect(isInsideFence(toCoordinates([east, north]), fence)).toBe(isInUShape(east, north));
    }),
    { seed: 1 },
  );
});
