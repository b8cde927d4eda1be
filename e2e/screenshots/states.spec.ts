import { EMPTY_PAGE, test } from '../support/fixtures';

/** Each entry has a screenshot name, a route, the list's API path and its empty state's title. */
const EMPTY_LISTS = {
  owner: [
    ['notices', '/notices', 'notices', 'notices.empty.title'],
    ['notifications', '/notifications', 'notifications', 'notifications.empty.title'],
    ['alarm-history', '/alarm-history', 'alarms', 'alarms.history.emptyTitle'],
    ['contacts', '/emergency-contacts', 'emergency-contacts', 'emergencyContacts.empty.title'],
    ['phones', '/phones', 'phone-entries', 'phones.empty.title'],
    ['complaints', '/complaints', 'tickets', 'tickets.complaints.emptyTitle'],
    ['bills-paid', '/bills?tab=paid', 'bills', 'bills.empty.paidTitle'],
    ['shop', '/community?tab=shop', 'products', 'shop.emptyTitle'],
    ['orders', '/orders', 'orders', 'shop.orders.emptyTitle'],
  ],
  admin: [
    ['open-events', '/open-events', 'open-events', 'access.log.emptyTitle'],
    ['console-publish', '/console?section=publish', 'notices', 'notices.empty.title'],
    ['staff-care', '/special-care', 'care-flags', 'specialCare.flags.emptyTitle'],
    ['staff-orders', '/staff-orders', 'orders', 'shop.staff.noOrders'],
    ['vendors', '/staff-shop?tab=vendors', 'vendors', 'shop.vendors.emptyTitle'],
  ],
};

for (const [accountName, lists] of Object.entries(EMPTY_LISTS)) {
  test(`empty lists of the ${accountName}`, async ({ openPhone }) => {
    const phone = await openPhone(accountName);
    for (const [name, path, apiPath, title] of lists) {
      await phone.overrideApi(apiPath, EMPTY_PAGE);
      await phone.openPath(path);
      await phone.captureScreen(`${name}-empty`, title);
    }
  });
}

test('detail states', async ({ openPhone, backend }) => {
  const owner = await backend.connectAs('owner');
  const [{ id }] = (await owner.get(`${owner.path}/bills?filter=unpaid`)).body.items;
  const phone = await openPhone('owner', { path: `/bills/${id}` });
  await phone.waitForText('bills.issuedAt');
  await phone.setOffline(true);
  await phone.captureScreen('detail-offline', 'common.offline');
  await phone.setOffline(false);

  await phone.overrideApi(id, 'pending');
  await phone.page.reload();
  await phone.captureScreen('detail-loading', 'bills.detailTitle');
  await phone.overrideApi(id, 'failing');
  await phone.page.reload();
  await phone.captureScreen('detail-error', 'common.loadFailed');
});

test('form states', async ({ openPhone }) => {
  const phone = await openPhone('owner', { path: '/visitors/new' });
  await phone.overrideApi('visitor-passes', 'failing');
  await phone.tapButton('visitors.form.submit');
  await phone.captureScreen('form-failed', 'errors.noResponse');
  await phone.overrideApi('visitor-passes', 'pending');
  await phone.tapButton('visitors.form.submit');
  await phone.captureScreen('form-submitting');
});

test('action states', async ({ openPhone, backend }) => {
  const phone = await openPhone('tenant', { path: '/doors?tab=password' });
  await phone.tapButton('passwords.regenerate');
  await phone.overrideApi('password', 'failing');
  await phone.tapButton('passwords.regenerate');
  await phone.captureScreen('action-failed', 'errors.noResponse');
  await phone.overrideApi('password', 'pending');
  await phone.tapButton('passwords.regenerate');
  await phone.captureScreen('action-in-progress');

  await backend.database
    .updateTable('bindings')
    .set({ canInviteVisitors: false })
    .where('role', '=', 'tenant')
    .execute();
  await phone.openPath('/visitors');
  await phone.captureScreen('action-disabled', 'visitors.notPermitted');
});
