import { writeFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { RelaySimulator } from '../../dev/simulators/relay-simulator';
import { addRelayDoor } from '../support/door-flows';
import { fillAddress, registerAccount } from '../support/flows';
import { test } from '../support/production';

const COMPOUND_NAME = '云栖花园';
const DOOR_NAME = '北门';
const ADMIN = { phoneNumber: '13700000001', displayName: '沈经理' };
const OWNER = { phoneNumber: '13700000002', displayName: '方新' };
const ROSTER_LINES = [
  `${COMPOUND_NAME}业主名册`,
  '房号,建筑面积（㎡）,业主姓名,联系电话',
  '1-1-101,89.5,林一,13700000003',
  `2栋1单元1501室,120.35,${OWNER.displayName},${OWNER.phoneNumber}`,
  `2-1-1501,120.35,${OWNER.displayName},${OWNER.phoneNumber}`,
];

let relay;

test.beforeEach(async () => (relay = await RelaySimulator.start()));
test.afterEach(() => relay.stop());

test('acceptance 14: a compound goes live on an empty production server, with only the CLI and the UI', async ({
  production,
}, testInfo) => {
  test.slow();
  const admin = await production.openPhone();
  const resident = await production.openPhone();

  await test.step('the operator checks the configuration', async () => {
    expect(await production.runCli('check-config')).toMatch(/^ok +SMTP/m);
  });

  const compoundId = await test.step('the operator creates the compound', () =>
    production.runCli(
      'create-compound',
      `--name=${COMPOUND_NAME}`,
      '--address=示例路8号',
      '--property-phone=0571-00000000',
      `--admin=${ADMIN.phoneNumber}`,
      '--device-subnets=127.0.0.1/32',
    ));

  await test.step('the operator imports the roster', async () => {
    const filePath = testInfo.outputPath('roster.csv');
    await writeFile(filePath, ROSTER_LINES.join('\n'));
    const output = await production.runCli(
      'import-roster',
      `--compound-id=${compoundId}`,
      `--staff=${ADMIN.phoneNumber}`,
      '--apply',
      filePath,
    );
    expect(JSON.parse(output).outcomes).toMatchObject([
      { outcome: 'added', rowCount: 2 },
      { outcome: 'unchanged', rowCount: 1 },
    ]);
  });

  await test.step('the admin signs in and sees the set-up checklist', async () => {
    await registerAccount(admin, production, ADMIN);
    await admin.waitForText('compoundSettings.setup.remaining', { count: 4 });
  });

  await test.step('the admin adds a door', () =>
    addRelayDoor(admin, { name: DOOR_NAME, port: relay.connection.port }));

  await test.step('an owner signs in and applies', async () => {
    await registerAccount(resident, production, OWNER);
    await resident.tapButton(COMPOUND_NAME);
    await fillAddress(resident);
    await resident.tapButton('bindings.application.submit');
    await resident.waitForText('bindings.statusTitles.pending');
  });

  await test.step('the admin approves the roster match', async () => {
    await admin.getControl('tab', 'console.sections.approvals').click();
    await admin.tapButton('approvals.matches.title');
    await admin.tapButton('approvals.matches.approve', { count: 1 });
    await resident.waitForText('You’re approved');
  });

  await test.step('the owner opens the door', async () => {
    await resident.tapButton('access.actionLabels.idle', { doorName: DOOR_NAME });
    await expect(
      resident.getControl('button', 'access.actionLabels.opened', { doorName: DOOR_NAME }),
    ).toBeVisible();
    expect(relay.openCount).toBe(1);
  });
});
