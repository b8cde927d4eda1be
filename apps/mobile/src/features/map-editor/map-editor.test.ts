import { buildDoor, buildStaffBinding } from '@homeward/test/app/builders';
import { createPhone, fillField, tapControl } from '@homeward/test/app/phone';
import { buildPage } from '@homeward/test/app/stub-api';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { convertToGcj02 } from '../maps/datum';

const SAVE_ROUTE = 'PUT /compounds/:id/map';
const SOUTH_WEST = { latitude: 30.28, longitude: 120.1 };
const SOUTH_EAST = { latitude: 30.28, longitude: 120.102 };
const NORTH_EAST = { latitude: 30.282, longitude: 120.102 };
const NORTH_WEST = { latitude: 30.282, longitude: 120.1 };
const GATES = [buildDoor({ kind: 'gate' }), buildDoor({ kind: 'gate', name: 'North gate' })];

let phone;

beforeEach(async () => {
  phone = createPhone({ bindings: [buildStaffBinding('admin')] });
  phone.permissions.location.status = 'granted';
  phone.api.stubRoute('GET /bindings/:id/map', {
    fence: null,
    buildings: [],
    gates: [],
    tiles: null,
  });
  phone.api.stubRoute('GET /compounds/:id/doors', buildPage(GATES));
  phone.api.stubRoute(SAVE_ROUTE);
  await phone.launchApp('/map-editor');
  await fillField('Longitude, latitude', '120.1，30.28');
  await tapControl('Start drawing');
});

async function tapMap(...points: object[]) {
  for (const coordinates of points)
    await fireEvent(
      await screen.findByLabelText('Map'),
      'message',
      JSON.stringify({ type: 'mapPressed', coordinates }),
    );
}

async function markFixes(...fixes: object[]) {
  for (const fix of fixes) {
    await act(() => phone.locationProvider.reportFix(fix));
    await tapControl('Mark where I stand');
  }
}

async function saveMap() {
  await tapControl('Save');
  return phone.api.getRequests(SAVE_ROUTE)[0]?.body;
}

it('does not save a fence that crosses itself', async () => {
  await tapMap(SOUTH_WEST, SOUTH_EAST, NORTH_WEST, NORTH_EAST);

  expect(await saveMap()).toBeUndefined();
  expect(screen.getByText(/crosses itself/)).toBeOnTheScreen();
});

it('undoes the last vertex', async () => {
  await tapMap(SOUTH_WEST, SOUTH_EAST, NORTH_WEST, NORTH_EAST);

  await tapControl('Undo');

  expect((await saveMap()).fence).toEqual([SOUTH_WEST, SOUTH_EAST, NORTH_WEST]);
});

it('saves each walked vertex once, in GCJ-02', async () => {
  await markFixes(SOUTH_WEST, SOUTH_EAST, SOUTH_EAST, NORTH_EAST);

  expect((await saveMap()).fence).toEqual([SOUTH_WEST, SOUTH_EAST, NORTH_EAST].map(convertToGcj02));
});

it('targets the next gate after each tap', async () => {
  await tapControl('Gates', 'tab');

  await tapMap(SOUTH_WEST, NORTH_WEST);

  expect((await saveMap()).gates).toMatchObject([
    { id: GATES[0].id, coordinates: SOUTH_WEST },
    { id: GATES[1].id, coordinates: NORTH_WEST },
  ]);
});

it("returns from the base map's form to the draft on the system's Back", async () => {
  await tapMap(SOUTH_WEST, SOUTH_EAST, NORTH_EAST);
  await tapControl('Base map');

  await act(() => router.back());

  expect((await saveMap()).fence).toEqual([SOUTH_WEST, SOUTH_EAST, NORTH_EAST]);
});

it("still asks before it discards the draft after the base map's form", async () => {
  await tapMap(SOUTH_WEST);
  await tapControl('Base map');
  await tapControl('Back');

  await tapControl('Back');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});
