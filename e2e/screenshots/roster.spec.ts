import { createCompound } from '@homeward/server/features/compound-settings/service';
import { DEMO_ACCOUNTS } from '../../dev/seed/demo-accounts';
import { test } from '../support/fixtures';
import { pickSpreadsheet } from '../support/payments';

const TABLET_VIEWPORT = { width: 1024, height: 768 };
const HEADER = '房屋,建筑面积,业主姓名,手机号';
const NEW_COMPOUND = {
  name: '云栖花园',
  streetAddress: '演示市余杭区云栖路 8 号',
  propertyPhoneNumber: '0571-0000 7700',
  timeZone: 'Asia/Shanghai',
  deviceSubnets: ['10.20.0.0/24'],
};

async function openEmptyCompound(openPhone, backend) {
  await createCompound(backend.context, NEW_COMPOUND, `+86${DEMO_ACCOUNTS.admin.phoneNumber}`);
  const phone = await openPhone('admin');
  await phone.tapButton('console.title');
  await phone.getControl('radio', NEW_COMPOUND.name).click();
  await phone.waitForText('compoundSettings.setup.title');
  return phone;
}

async function openResidence(openPhone) {
  const phone = await openPhone('admin', { path: '/roster' });
  await phone.fillField('roster.search', '6-2-1203');
  await phone.tapButton('1203');
  return phone;
}

test('the Console of an empty compound', async ({ openPhone, backend }) => {
  const phone = await openEmptyCompound(openPhone, backend);
  await phone.captureScreen('setup-checklist');
  for (const [name, label] of Object.entries({
    alarms: 'alarms.consoleTab',
    approvals: 'console.sections.approvals',
    tickets: 'tickets.staff.section',
    publish: 'publishing.publish',
    finance: 'finance.title',
    residents: 'console.sections.residents',
    people: 'personLists.title',
    cameras: 'cameras.title',
  })) {
    await phone.getControl('tab', label).first().click();
    await phone.captureScreen(`new-compound-${name}`);
  }
  for (const path of ['scan', 'staff-map']) {
    await phone.openPath(`/${path}`);
    await phone.page.waitForLoadState('networkidle');
    await phone.captureScreen(`new-compound-${path}`);
  }
});

test('importing a roster', async ({ openPhone, backend }) => {
  const phone = await openEmptyCompound(openPhone, backend);
  await phone.tapButton('compoundSettings.setup.steps.roster.title');
  await phone.captureScreen('roster-empty', 'roster.empty.title');
  await phone.tapButton('roster.import.title');
  await phone.captureScreen('roster-import', 'roster.import.introTitle');
  await pickSpreadsheet(phone, [HEADER, '101,89.5,林一,', '1-1-102,九十,何川,1370000']);
  await phone.captureScreen('roster-import-problems', 'imports.problemHint');
  const lines = [
    HEADER,
    '1-1-101,89.5,林一、苏禾,13700000001',
    '1栋1单元102室,120,何川,',
    '1-1-102,120,何川,',
  ];
  await pickSpreadsheet(phone, lines, 'imports.chooseAnother');
  await phone.captureScreen('roster-import-preview', 'imports.previewHint');
  await phone.tapButton('imports.apply');
  await phone.tapButton('roster.import.nextStep');
  await phone.tapButton('102');
  await phone.captureScreen('residence-vacant', 'roster.residence.noMembers');
  await phone.tapButton('bills.title');
  await phone.captureScreen('residence-bills-empty', 'roster.residence.noBills');
  await phone.page.setViewportSize(TABLET_VIEWPORT);
  await phone.openPath('/console');
  await phone.captureScreen('setup-checklist-tablet', '1 / 5');
});

test('the roster', async ({ openPhone }) => {
  const phone = await openPhone('admin', { path: '/roster' });
  await phone.captureScreen('roster', '101');
  await phone.fillField('roster.search', '9999');
  await phone.captureScreen('roster-no-match', 'roster.noMatch.title');
  await phone.tapButton('roster.noMatch.action');
  await phone.tapButton('roster.residence.add');
  await phone.tapButton('common.save');
  await phone.captureScreen('residence-new-errors', 'common.checkFields');
  await phone.page.setViewportSize(TABLET_VIEWPORT);
  await phone.tapButton('common.back');
  await phone.captureScreen('roster-tablet', '101');
});

test('a residence', async ({ openPhone }) => {
  const phone = await openResidence(openPhone);
  await phone.captureScreen('residence', 'roster.owners.title');
  await phone.getText('roster.sale.hint').scrollIntoViewIfNeeded();
  await phone.captureScreen('residence-actions');
  await phone.tapButton('bills.title');
  await phone.captureScreen('residence-bills', '¥');
  await phone.tapButton('common.back');
  await phone.tapButton('roster.residence.edit');
  await phone.captureScreen('residence-edit', 'roster.residence.floorArea');
  await phone.tapButton('roster.residence.delete');
  await phone.tapButton('common.delete');
  await phone.captureScreen('residence-delete-refused', 'errors.addressInUse');
});

test('moving in and out', async ({ openPhone }) => {
  const phone = await openResidence(openPhone);
  await phone.tapButton('roster.sale.title');
  await phone.captureScreen('residence-sale', 'roster.sale.leavingMembers');
  await phone.tapButton('common.back');
  await phone.tapButton('roster.addResident.title');
  await phone.captureScreen('residence-add-resident', 'roster.addResident.intro');
  await phone.tapButton('common.back');
  await phone.tapButton('roster.moveOut.title');
  await phone.page.getByRole('switch').first().click();
  await phone.captureScreen('residence-move-out', 'roster.moveOut.ownerWarning');
});

test('buildings and units', async ({ openPhone }) => {
  const phone = await openPhone('admin', { path: '/buildings' });
  await phone.captureScreen('buildings', 'roster.units.count', { count: 2 });
  await phone.tapButton('roster.buildings.add');
  await phone.fillField('roster.buildings.name', '兰苑');
  await phone.captureScreen('building-new');
  await phone.tapButton('common.save');
  await phone.tapButton('common.saved');
  await phone.tapButton('兰苑');
  await phone.captureScreen('building', 'roster.units.add');
  await phone.tapButton('roster.units.add');
  await phone.captureScreen('unit-new', 'roster.units.name');
  await phone.tapButton('common.back');
  await phone.page.getByRole('button', { name: /^(1单元|Unit 1)/ }).click();
  await phone.captureScreen('unit-edit', 'roster.units.edit');
  await phone.tapButton('common.back');
  await phone.tapButton('roster.buildings.edit');
  await phone.tapButton('roster.buildings.delete');
  await phone.captureScreen('building-delete', 'roster.deleteTitle', { name: '兰苑' });
  await phone.tapButton('common.delete');
  await phone.waitForText('roster.buildings.add');
});

test('roster matches', async ({ openPhone }) => {
  const phone = await openPhone('admin', { path: '/console?section=approvals' });
  await phone.tapButton('approvals.matches.title');
  await phone.captureScreen('roster-matches', 'approvals.matches.intro');
  await phone.page.getByRole('button', { name: /^(通过这|Approve) \d/ }).click();
  await phone.captureScreen('roster-matches-empty', 'approvals.matches.emptyTitle');
});

test('compound settings', async ({ openPhone }) => {
  const phone = await openPhone('admin', { path: '/compound-settings' });
  await phone.getControl('radio', 'compoundSettings.timeZones.urumqi').click();
  await phone.captureScreen('compound-settings', 'compoundSettings.timeZoneWarning');
  await phone.getText('compoundSettings.deviceSubnetsHint').scrollIntoViewIfNeeded();
  await phone.captureScreen('compound-settings-options');
});
