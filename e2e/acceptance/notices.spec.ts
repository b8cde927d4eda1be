import { expect } from '@playwright/test';
import { resolveAppLink } from '../../test/server/emails';
import { DEMO_ACCOUNTS } from '../../dev/seed/demo-accounts';
import { waitUntil } from '../../test/wait-until';
import { test } from '../support/fixtures';

const EMAIL_TIMEOUT_MS = 40_000;

test('a notice reaches an open app live, and a closed one through an emailed link', async ({
  openPhone,
  backend,
}) => {
  const owner = await openPhone('owner');
  await expect(owner.getControl('button', 'Notices, 2')).toBeVisible();
  const staff = await openPhone('customerService', { path: '/staff-notices/new' });

  await staff.fillField('publishing.titleField', 'Garage cleaning');
  await staff.fillField('publishing.bodyField', 'Please move your car by Monday.');
  await staff.tapButton('publishing.publish');

  await expect(owner.getControl('button', 'Notices, 3')).toBeVisible();
  const email = await waitUntil(
    () =>
      backend.inbox.emails.find(
        ({ to, subject }) =>
          to.startsWith(DEMO_ACCOUNTS.tenant.phoneNumber) && subject.includes('Garage cleaning'),
      ),
    EMAIL_TIMEOUT_MS,
  );
  const tenant = await openPhone('tenant', { path: await resolveAppLink(backend.apiUrl, email) });
  await expect(tenant.getControl('heading', 'Garage cleaning')).toBeVisible();
});
