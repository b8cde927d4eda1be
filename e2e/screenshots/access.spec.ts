import { EMPTY_PAGE, test } from '../support/fixtures';

test('home', async ({ openPhone }) => {
  const doorName = '6栋2单元门';
  const phone = await openPhone('owner');
  await phone.captureScreen('home', doorName);
  await phone.tapButton('access.actionLabels.idle', { doorName });
  await phone.getControl('button', 'access.actionLabels.opened', { doorName }).waitFor();
  await phone.captureScreen('home-opened');

  await phone.tapButton('桂语兰庭');
  await phone.captureScreen('home-switcher', 'bindings.switcher');
  await phone.getControl('radio', '桂语兰庭').click();

  await phone.setOffline(true);
  await phone.tapButton('access.actionLabels.idle', { doorName });
  await phone.captureScreen('home-offline', 'access.failure.noConnection');
});

test('favorite door', async ({ openPhone, isLargeText }) => {
  const phone = await openPhone('owner', { path: isLargeText ? '/more' : '/' });
  await phone.tapButton('home.favoriteDoor.change', { doorName: '6栋2单元门' });
  await phone.captureScreen('home-favorite-door', 'home.favoriteDoor.message');
});

test('doors', async ({ openPhone, backend }) => {
  await backend.setDoorBehavior('会所', 'offline');
  await backend.setDoorBehavior('东门', 'silent');
  const phone = await openPhone('owner', { path: '/doors' });
  for (const doorName of ['东门', '6栋2单元门', '会所'])
    await phone.tapButton('access.actionLabels.idle', { doorName });
  await phone.captureScreen('doors', 'errors.doorOffline');
  await phone.captureScreen('doors-unconfirmed', 'access.failure.unconfirmed');

  await phone.overrideApi('doors', EMPTY_PAGE);
  await phone.page.reload();
  await phone.captureScreen('doors-empty', 'doors.empty.title');
});

test('open history', async ({ openPhone }) => {
  const phone = await openPhone('owner', { path: '/open-history' });
  await phone.captureScreen('open-history', 'access.results.timeout');
  await phone.setOffline(true);
  await phone.captureScreen('list-offline', 'common.offline');

  const newResident = await openPhone('elder', { path: '/open-history' });
  await newResident.captureScreen('open-history-empty', 'access.history.emptyTitle');
});

test('shared states', async ({ openPhone }) => {
  const phone = await openPhone('tenant', { path: '/unknown' });
  await phone.captureScreen('not-found', 'common.notFound');
  await phone.overrideApi('open-events', 'pending');
  await phone.openPath('/open-history');
  await phone.captureScreen('list-loading', 'access.history.title');
  await phone.overrideApi('open-events', 'failing');
  await phone.page.reload();
  await phone.captureScreen('list-error', 'common.loadFailed');
  await phone.openPath('/residents/any');
  await phone.captureScreen('not-allowed', 'common.notAllowed');
});

test('next page', async ({ openPhone, backend }) => {
  const owner = await backend.connectAs('owner');
  const items = (await owner.get(`${owner.path}/open-events`)).body.items.slice(0, 2);
  const phone = await openPhone('owner');
  await phone.overrideApi('open-events', { items, nextCursor: items[1].id });
  await phone.overrideApi(`cursor=${items[1].id}`, 'pending');
  await phone.openPath('/open-history');
  await phone.captureScreen('list-loading-more', items[0].doorName);
  await phone.overrideApi(`cursor=${items[1].id}`, 'failing');
  await phone.page.reload();
  await phone.captureScreen('list-next-page-failed', 'common.loadMoreFailed');
});
