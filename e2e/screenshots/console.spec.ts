import { EMPTY_PAGE, test } from '../support/fixtures';

test('approvals', async ({ openPhone }) => {
  const phone = await openPhone('admin');
  await phone.captureScreen('console-approvals', '吴佳怡');
  await phone.tapButton('陆嘉铭');
  await phone.captureScreen('application-review-tenant', 'approvals.checks.hasOwner');
  await phone.tapButton('bindings.terms.endDate');
  await phone.getControl('button', 'common.picker.nextMonth').waitFor();
  await phone.captureScreen('date-picker');
  await phone.page.getByRole('button', { name: /\d{4}/ }).click();
  await phone.captureScreen('date-picker-months', 'common.picker.showDays');
  await phone.tapButton('common.close');
  await phone.tapButton('approvals.reject');
  await phone.tapButton('approvals.rejection.presets.documents');
  await phone.captureScreen('application-reject');
  await phone.tapButton('approvals.rejection.submit');
  await phone.captureScreen('toast', 'approvals.rejection.done');
  await phone.tapButton('approvals.rejection.done');

  await phone.tapButton('console.title');
  await phone.getControl('radio', '滨江云邸').click();
  await phone.tapButton('江疏月');
  await phone.captureScreen('application-review-face', 'approvals.photoViewNotice');
  await phone.tapButton('approvals.approve');
  await phone.tapButton('approvals.approved');
  await phone.captureScreen('console-approvals-empty', 'approvals.empty.title');
});

test('residents', async ({ openPhone }) => {
  const phone = await openPhone('admin', { path: '/console?section=residents' });
  await phone.captureScreen('console-residents', '周子航');
  await phone.tapButton('周子航');
  await phone.captureScreen('resident-detail', '6栋2单元门');
  await phone.tapButton('residents.editTitle');
  await phone.captureScreen('resident-edit', 'bindings.terms.endDateHint');
  await phone.tapButton('common.back');
  await phone.tapButton('bindings.remove.action');
  await phone.captureScreen('resident-remove', 'bindings.remove.message');

  await phone.overrideApi('residents', EMPTY_PAGE);
  await phone.openPath('/console?section=residents');
  await phone.captureScreen('console-residents-empty', 'residents.empty.title');
  await phone.getControl('tab', 'console.sections.tools').click();
  await phone.captureScreen('console-tools', 'console.toolGroups.security');
  await phone.getText('auditLog.title').scrollIntoViewIfNeeded();
  await phone.captureScreen('console-tools-administration');
  await phone.tapButton('access.title');
  await phone.captureScreen('console-doors', '南门');
});
