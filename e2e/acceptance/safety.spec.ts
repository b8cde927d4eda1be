import { expect } from '@playwright/test';
import { getMapPage, holdAlarmButton, locatePhone } from '../support/alarm-flows';
import { test } from '../support/fixtures';

async function listOpenAlarms(backend) {
  const guard = await backend.connectAs('guard');
  return (await guard.get('/alarms/open')).body.items;
}

test('acceptance 08: a 2 s hold with location puts an alarm inside the fence on the staff map', async ({
  openPhone,
  backend,
}) => {
  const guard = await openPhone('guard', { path: '/staff-map' });
  await guard.waitForText('alarms.noneOpen');
  const resident = await openPhone('owner', locatePhone('insideFence'));

  await holdAlarmButton(resident);

  await getMapPage(guard).getByRole('button', { name: 'Help requested' }).click();
  await guard.waitForText('alarms.position.inside');
  expect(await listOpenAlarms(backend)).toMatchObject([{ insideFence: true }]);
});

test('acceptance 09: with location denied, the alarm is sent with the unit address', async ({
  openPhone,
  backend,
}) => {
  const guard = await openPhone('guard');
  const resident = await openPhone('owner', {
    previewSettings: { permissionStatuses: { location: 'denied' } },
  });

  await holdAlarmButton(resident);

  await expect(
    guard.page.getByRole('button', { name: /Building 6, Unit 2, 1203.*home address used/ }),
  ).toBeVisible();
  expect(await listOpenAlarms(backend)).toMatchObject([
    { position: null, insideFence: null, address: { roomNumber: '1203' } },
  ]);
});

test('a WGS-84 position 20 m outside the fence gives insideFence false', async ({
  openPhone,
  backend,
}) => {
  const resident = await openPhone('owner', locatePhone('outsideFence'));

  await holdAlarmButton(resident);

  expect(await listOpenAlarms(backend)).toMatchObject([{ insideFence: false }]);
});

test('a release before 2 s sends nothing', async ({ openPhone, backend }) => {
  const resident = await openPhone('owner');

  await resident.getControl('button', 'alarms.fixedButton').click({ delay: 1_000 });
  await resident.page.waitForTimeout(2_000);

  expect(await listOpenAlarms(backend)).toEqual([]);
});

test('the map draws markup in a name as text, with no network request', async ({
  openPhone,
  backend,
}) => {
  const name = '<img src=x>';
  await backend.database.updateTable('doors').set({ name }).where('name', '=', '东门').execute();

  const resident = await openPhone('owner', { path: '/map' });

  const caption = getMapPage(resident).getByText(name);
  await expect(caption).toBeVisible();
  expect(await caption.evaluate(() => performance.getEntriesByType('resource'))).toEqual([]);
});
