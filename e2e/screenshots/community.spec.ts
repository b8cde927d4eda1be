import { EMPTY_PAGE, test } from '../support/fixtures';

test('community', async ({ openPhone }) => {
  const phone = await openPhone('owner', { path: '/community' });
  await phone.captureScreen('community-news', '中心花园焕新开放');
  await phone.tapButton('中心花园焕新开放');
  await phone.captureScreen('news-detail', '欢迎带上家人来走一走');
  await phone.tapButton('common.back');
  await phone.getControl('tab', 'posts.service.tab').click();
  await phone.captureScreen('community-services', '家政保洁');
  await phone.tapButton('家政保洁');
  await phone.captureScreen('service-detail', '0571-0000 3101');
  await phone.tapButton('common.back');
  await phone.getControl('tab', 'posts.event.tab').click();
  await phone.captureScreen('community-events', '邻里灯笼手作会');
  await phone.tapButton('邻里灯笼手作会');
  await phone.captureScreen('event-detail', '跟着手艺师傅');

  await phone.overrideApi('posts', EMPTY_PAGE);
  await phone.openPath('/community');
  await phone.captureScreen('community-empty', 'posts.news.emptyTitle');
});

test('notices and phones', async ({ openPhone }) => {
  const phone = await openPhone('owner', { path: '/phones' });
  await phone.captureScreen('phones', '南门门岗');
  await phone.openPath('/notices');
  await phone.captureScreen('notices', '电梯年度检验');
  await phone.tapButton('本周六上午停水');
  await phone.captureScreen('notice-detail', '各位住户');
  await phone.tapButton('common.back');
  await phone.setOffline(true);
  await phone.captureScreen('notices-offline', 'common.offline');
});

test('publishing', async ({ openPhone }) => {
  const phone = await openPhone('customerService', { path: '/console?section=publish' });
  await phone.captureScreen('console-publish', '本周六上午停水');
  await phone.tapButton('本周六上午停水');
  await phone.captureScreen('staff-notice', '各位住户');
  await phone.tapButton('common.edit');
  await phone.captureScreen('notice-form', 'notices.form.audience');
  await phone.tapButton('publishing.preview');
  await phone.captureScreen('notice-preview', 'publishing.previewTitle');

  await phone.openPath('/console?section=publish&tab=event');
  await phone.captureScreen('console-publish-events', '邻里灯笼手作会');
  await phone.tapButton('邻里灯笼手作会');
  await phone.captureScreen('staff-event', 'posts.attendees.title');
  await phone.tapButton('posts.attendees.title');
  await phone.captureScreen('event-attendees', '张伟');
  await phone.tapButton('common.back');
  await phone.tapButton('common.edit');
  await phone.captureScreen('event-form', 'posts.form.venue');

  await phone.openPath('/staff-phones');
  await phone.captureScreen('staff-phones', '南门门岗');
  await phone.tapButton('南门门岗');
  await phone.captureScreen('phone-form', 'phones.form.edit');
  await phone.openPath('/staff-phones/new');
  await phone.tapButton('common.save');
  await phone.captureScreen('phone-form-errors', 'common.checkFields');
  await phone.openPath('/staff-notices/new');
  await phone.captureScreen('notice-new', 'notices.form.audience');
  await phone.openPath('/staff-posts/new?kind=event');
  await phone.captureScreen('event-new', 'posts.form.venue');
});
