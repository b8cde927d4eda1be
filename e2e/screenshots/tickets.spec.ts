import { EMPTY_PAGE, test } from '../support/fixtures';
import { pickLibraryPhotos } from '../support/photos';

test('repairs', async ({ openPhone, isLargeText }) => {
  const phone = await openPhone('owner', { path: isLargeText ? '/more' : '/' });
  await phone.getText('厨房水槽').scrollIntoViewIfNeeded();
  await phone.captureScreen('home-summary');
  await phone.openPath('/repairs');
  await phone.captureScreen('repairs', '厨房水槽');
  await phone.tapButton('tickets.categories.plumbing');
  await phone.captureScreen('ticket-detail', 'tickets.timeline.reply');
  await phone.tapButton('photos.numbered', { number: 1 });
  await phone.tapButton('photos.next');
  await phone.captureScreen('photo-viewer', '2 / 2');
  await phone.tapButton('common.close');
  await phone.tapButton('tickets.reply.action');
  await phone.captureScreen('ticket-reply', 'tickets.reply.label');
  await phone.tapButton('common.back');
  await phone.tapButton('common.back');

  await phone.getControl('tab', 'tickets.filters.finished').click();
  await phone.captureScreen('repairs-finished', 'tickets.rating.prompt');
  await phone.tapButton('tickets.categories.electric');
  await phone.getControl('radio', 'tickets.rating.stars', { rating: 4 }).click();
  await phone.captureScreen('ticket-rating');
});

test('ticket forms', async ({ openPhone }) => {
  const phone = await openPhone('tenant', {
    path: '/repairs',
    previewSettings: { permissionAnswer: 'denied' },
  });
  await phone.captureScreen('repairs-empty', 'tickets.repairs.emptyTitle');
  await phone.tapButton('tickets.repairs.create');
  await phone.tapButton('tickets.form.submit');
  await phone.captureScreen('repair-form-errors', 'common.checkFields');
  await phone.getControl('radio', 'tickets.categories.plumbing').click();
  await phone.fillField('tickets.form.text', '卫生间的水龙头关不紧，一直在滴水。');
  await pickLibraryPhotos(phone, 1);
  await phone.captureScreen('repair-form');
  await phone.overrideApi('photos', 'failing');
  await pickLibraryPhotos(phone, 1);
  await phone.waitForText('errors.noResponse');
  await phone.overrideApi('photos', 'pending');
  await pickLibraryPhotos(phone, 2);
  await phone.getText('errors.noResponse').scrollIntoViewIfNeeded();
  await phone.captureScreen('repair-form-uploads');
  await phone.tapButton('photos.add');
  await phone.captureScreen('photo-source', 'photos.camera');
  await phone.tapButton('photos.camera');
  await phone.captureScreen('photo-source-denied', 'photos.cameraDenied');

  const otherPhone = await openPhone('owner', { path: '/complaints' });
  await otherPhone.page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await otherPhone.captureScreen('complaints', 'tickets.complaints.create');
  await otherPhone.tapButton('tickets.complaints.create');
  await otherPhone.getControl('switch', 'tickets.form.anonymous').click();
  await otherPhone.captureScreen('complaint-form');
});

test('ticket queue', async ({ openPhone }) => {
  const phone = await openPhone('customerService', { path: '/console?section=tickets' });
  await phone.captureScreen('console-tickets', '厨房水槽');
  await phone.getText('电钻声').click();
  await phone.captureScreen('staff-ticket-anonymous', 'tickets.staff.anonymousHint');
  await phone.tapButton('common.back');
  await phone.getText('厨房水槽').click();
  await phone.captureScreen('staff-ticket', 'tickets.staff.assignee');
  await phone.tapButton('tickets.reply.action');
  await phone.captureScreen('staff-ticket-reply', 'tickets.reply.label');
  await phone.tapButton('common.back');
  await phone.tapButton('tickets.staff.assignee');
  await phone.captureScreen('staff-ticket-assign', '李明华');

  await phone.overrideApi('tickets', EMPTY_PAGE);
  await phone.openPath('/console?section=tickets');
  await phone.captureScreen('console-tickets-empty', 'tickets.staff.emptyTitle');
});
