import { buildDoor, buildStaffBinding, generateId } from '@homeward/test/app/builders';
import { createPhone, fillField, tapControl } from '@homeward/test/app/phone';
import { buildErrorResponse, buildPage } from '@homeward/test/app/stub-api';
import { screen } from '@testing-library/react-native';

const ADD_ROUTE = 'POST /compounds/:id/door-settings';
const UPDATE_ROUTE = 'PUT /compounds/:id/door-settings/:id';
const CHANGE_ROUTE = 'POST /compounds/:id/default-doors/changes';
const UNITS = [
  { id: generateId(), buildingName: '6', unitName: '1', doors: [] },
  { id: generateId(), buildingName: '6', unitName: '2', doors: [] },
  { id: generateId(), buildingName: '7', unitName: '1', doors: [] },
];
const DOOR = buildDoor({
  unitIds: [],
  hasRejectedCredentials: false,
  connection: {
    driver: 'hikvision',
    deviceKind: 'faceTerminal',
    host: '127.0.0.1',
    port: 80,
    channel: 1,
    credentials: { username: 'admin', password: '' },
  },
});

async function openAsAdmin(path: string) {
  const phone = createPhone({ bindings: [buildStaffBinding('admin')] });
  phone.api.stubRoute('GET /compounds/:id/default-doors', buildPage(UNITS));
  phone.api.stubRoute('GET /compounds/:id/doors', buildPage([DOOR]));
  phone.api.stubRoute('GET /compounds/:id/door-settings/:id', DOOR);
  phone.api.stubRoute('POST /compounds/:id/connection-tests', { health: 'authenticationFailed' });
  phone.api.stubRoute(ADD_ROUTE, { id: DOOR.id });
  phone.api.stubRoute(UPDATE_ROUTE);
  phone.api.stubRoute(CHANGE_ROUTE);
  await phone.launchApp(path);
  return phone;
}

it('marks a door whose device refuses its password', async () => {
  const phone = createPhone({ bindings: [buildStaffBinding('admin')] });
  phone.api.stubRoute(
    'GET /compounds/:id/door-settings',
    buildPage([{ ...DOOR, hasRejectedCredentials: true }]),
  );

  await phone.launchApp('/door-settings');

  expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
});

it("adds a Weigeng door for a building's units, on the driver's port", async () => {
  const phone = await openAsAdmin('/door-settings/new');
  await fillField('Name', 'North gate');
  await tapControl('Weigeng', 'radio');
  await fillField('IP address', '127.0.0.1');
  await fillField('Serial number', '405419896');
  await tapControl('Building 6', 'checkbox');

  await tapControl('Save');

  expect(phone.api.getRequests(ADD_ROUTE)[0].body).toMatchObject({
    unitIds: [UNITS[0].id, UNITS[1].id],
    connection: { driver: 'weigeng', port: 60_000, serialNumber: 405_419_896 },
  });
});

it.each([
  ['IP address', 'gate', /Enter an IP address/],
  ['Port', '70000', /Enter a port/],
  ['Open path', 'open', /Start with \//],
])('explains an invalid %s', async (label, text, expectedError) => {
  await openAsAdmin('/door-settings/new');
  await fillField(label, text);

  await tapControl('Test without opening');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

it('names the cause of a failed test', async () => {
  await openAsAdmin(`/door-settings/${DOOR.id}`);

  await tapControl('Test without opening');

  expect(await screen.findByText(/user or password is wrong/)).toBeOnTheScreen();
});

it('keeps the stored password when its field stays empty', async () => {
  const phone = await openAsAdmin(`/door-settings/${DOOR.id}`);

  await tapControl('Save');

  expect(phone.api.getRequests(UPDATE_ROUTE)).toMatchObject([{ body: { keepsPassword: true } }]);
});

it('requires the password again after the address changes', async () => {
  const phone = await openAsAdmin(`/door-settings/${DOOR.id}`);
  await fillField('Port', '8080');

  await tapControl('Save');

  expect(screen.queryByText(/keep the saved one/)).toBeNull();
  expect(phone.api.getRequests(UPDATE_ROUTE)).toEqual([]);
});

it("abandons a terminal's faces only after a second, explicit confirmation", async () => {
  const phone = await openAsAdmin(`/door-settings/${DOOR.id}`);
  phone.api.stubRoute(UPDATE_ROUTE, buildErrorResponse('facesLeftOnTerminal'));
  await tapControl('Save');

  await tapControl('Continue, I’ll reset it');

  expect(phone.api.getRequests(UPDATE_ROUTE)).toMatchObject([
    { body: { mayAbandonFaces: false } },
    { body: { mayAbandonFaces: true } },
  ]);
});

it('gives a door to every unit in one request', async () => {
  const phone = await openAsAdmin('/default-doors/bulk');
  await tapControl('All units', 'checkbox');
  await tapControl('South gate', 'checkbox');

  await tapControl('Give doors');

  expect(phone.api.getRequests(CHANGE_ROUTE)[0].body).toEqual({
    unitIds: UNITS.map((unit) => unit.id),
    addedDoorIds: [DOOR.id],
    removedDoorIds: [],
  });
});
