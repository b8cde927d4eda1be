import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

const DOOR_NAME = '1栋1单元门';

async function listOpenResults(backend) {
  const resident = await backend.connectAs('elder');
  const response = await resident.get(`${resident.path}/open-events`);
  return response.body.items.map((event) => event.result);
}

test('acceptance 02: one tap opens an online door, and success shows within 5 s', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone('elder');

  await phone.tapButton(`Open ${DOOR_NAME}`);

  await expect(phone.getControl('button', `${DOOR_NAME} opened`)).toBeVisible({ timeout: 5_000 });
  expect(backend.getDoor(DOOR_NAME).simulator.openCount).toBe(1);
  expect(await listOpenResults(backend)).toEqual(['ok']);
});

test('acceptance 03: an offline door shows a failure and logs no ok event', async ({
  openPhone,
  backend,
}) => {
  await backend.setDoorBehavior(DOOR_NAME, 'offline');
  const phone = await openPhone('elder', { path: '/doors' });

  await phone.tapButton(`Open ${DOOR_NAME}`);

  await expect(phone.page.getByRole('alert')).toContainText('The door is offline.');
  expect(await listOpenResults(backend)).toEqual(['denied']);
});
