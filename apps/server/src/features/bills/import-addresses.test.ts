import { createOffice } from '@homeward/test/server/money-factories';
import { importRoster } from '@homeward/test/server/roster-factories';
import { startTestServer } from '@homeward/test/server/test-server';

const CHARGE = '水费,2060-01,86.50,2060-01-31';

const server = await startTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

it("bills an address without a unit to the building's only unit", async () => {
  await office.importBills([`6栋1203,${CHARGE}`]);

  expect((await office.getAsAdmin('/bills')).items).toMatchObject([{ address: { unitName: '2' } }]);
});

it('refuses an address without a unit in a building with several', async () => {
  await importRoster(office, ['房屋,业主', '6-1-1203,王芳']);

  const { body } = await office.importBills([`6栋1203,${CHARGE}`]);

  expect(body.problems).toMatchObject([{ cause: 'unknownResidence', value: '6-1203' }]);
});

it('reports a charge that is listed with and without its unit', async () => {
  const { body } = await office.importBills([`6栋1203,${CHARGE}`, `6-2-1203,${CHARGE}`]);

  expect(body.problems).toMatchObject([{ rowNumber: 3, cause: 'duplicateRow' }]);
});
