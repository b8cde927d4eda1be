import { DEMO_CARD_NUMBERS } from '../../dev/seed/credentials';
import { EMPTY_PAGE, test } from '../support/fixtures';
import { openGateUnit, openUnpairedGateUnit } from '../support/gate-unit';
import { saveScreenshot } from '../support/screenshots';

async function getActivePass(backend) {
  const owner = await backend.connectAs('owner');
  const [{ id }] = (await owner.get(`${owner.path}/visitor-passes`)).body.items;
  const path = `${owner.path}/visitor-passes/${id}`;
  return {
    ...(await owner.get(path)).body.credentials,
    revokePass: () => owner.post(`${path}/revoke`),
  };
}

test('own credentials', async ({ openPhone }) => {
  const phone = await openPhone('owner', { path: '/doors?tab=qr' });
  await phone.page.getByRole('img', { name: phone.t('qrCodes.label') }).waitFor();
  await phone.captureScreen('doors-qr');
  await phone.getControl('tab', 'access.tabs.password').click();
  await phone.captureScreen('doors-password', 'passwords.title');
  await phone.getControl('tab', 'access.tabs.cards').click();
  await phone.captureScreen('doors-cards', 'healthCodes.hints.green');

  const tenantPhone = await openPhone('tenant', { path: '/doors?tab=cards' });
  await tenantPhone.captureScreen('doors-cards-empty', 'healthCodes.hints.unknown');
  await tenantPhone.tapButton('cards.idCard.add');
  await tenantPhone.fillField('cards.idCard.number', '99010119900101');
  await tenantPhone.tapButton('cards.idCard.submit');
  await tenantPhone.captureScreen('id-card-invalid', 'validation.invalidIdCardNumber');
  await tenantPhone.openPath('/household');
  await tenantPhone.captureScreen('household-read-only', 'household.readOnly');
  await tenantPhone.openPath('/visitors');
  await tenantPhone.captureScreen('visitors-empty', 'visitors.empty.title');
});

test('visitors and household', async ({ openPhone }) => {
  const phone = await openPhone('owner', { path: '/visitors' });
  await phone.captureScreen('visitors', '家政保洁');
  await phone.tapButton('家政保洁');
  await phone.captureScreen('visitor-pass', 'visitors.remaining');
  await phone.tapButton('common.back');
  await phone.tapButton('空调维修');
  await phone.captureScreen('visitor-pass-expired', 'visitors.inactiveHint');
  await phone.tapButton('visitors.inviteAgain');
  await phone.captureScreen('visitor-form', 'visitors.form.preset');
  await phone.tapButton('visitors.form.endsAt');
  await phone.captureScreen('time-picker', 'common.done');
  await phone.getControl('slider', 'common.picker.day').getByText(/\d/).nth(1).click();
  await phone.captureScreen('time-picker-later-day');
  await phone.tapButton('common.done');
  await phone.tapButton('visitors.form.submit');
  await phone.captureScreen('visitor-form-too-long', 'validation.passTooLong');

  await phone.openPath('/household');
  await phone.captureScreen('household', '周子航');
  await phone.tapButton('周子航');
  await phone.captureScreen('member-detail', 'bindings.terms.doors');
  await phone.tapButton('household.edit');
  await phone.captureScreen('member-edit', 'bindings.terms.endDateHint');
  await phone.openPath('/household/new');
  await phone.getControl('radio', 'bindings.roles.tenant').click();
  await phone.captureScreen('member-form', 'bindings.terms.endDateHint');
});

test('scanning and person lists', async ({ openPhone, backend }) => {
  const phone = await openPhone('guard', { path: '/scan' });
  const showCode = (scannedText) =>
    phone.page.evaluate((message) => window.postMessage(message), { scannedText });
  await phone.captureScreen('scan-permission', 'scanning.permissionReason');
  await phone.tapButton('common.permissions.continue');
  await phone.captureScreen('scan', 'scanning.guidance');
  await showCode((await getActivePass(backend)).qrToken);
  await phone.captureScreen('scan-allowed', 'scanning.verdicts.ok');
  await showCode('unrelated text');
  await phone.captureScreen('scan-denied', 'scanning.verdicts.denied');
  await phone.tapButton('scanning.usePassword');
  await phone.captureScreen('password-check', 'scanning.password');

  await phone.openPath('/open-events');
  await phone.captureScreen('open-events', '家政保洁');
  await phone.openPath('/console?section=people');
  await phone.captureScreen('console-people', '田小军');
  await phone.tapButton('田小军');
  await phone.captureScreen('person-entry', 'personLists.author');
  await phone.tapButton('common.edit');
  await phone.captureScreen('allow-entry-edit', 'personLists.keepCredentialHint');
  await phone.openPath('/people/allow');
  await phone.captureScreen('allow-entry-form', 'personLists.qrCodeHint');
  await phone.openPath('/people/choose-resident');
  await phone.captureScreen('block-resident-picker', '王秀兰');
  await phone.tapButton('personLists.notResident');
  await phone.captureScreen('block-form', 'personLists.identifierHint');
});

test('cards and gate units', async ({ openPhone, backend, page }) => {
  const phone = await openPhone('admin', { path: '/card-verifications' });
  await phone.captureScreen('card-verifications', '林晓雯');
  await phone.openPath('/console?section=residents');
  await phone.tapButton('王秀兰');
  await phone.getText('cards.fob.add').scrollIntoViewIfNeeded();
  await phone.captureScreen('resident-cards', '1937');
  await phone.tapButton('cards.fob.add');
  await phone.captureScreen('fob-form', 'cards.fob.hint');
  await phone.tapButton('common.back');
  await phone.tapButton('healthCodes.title');
  await phone.captureScreen('health-code-form', 'healthCodes.endDateHint');

  await openGateUnit(page, backend);
  await phone.openPath('/gate-units');
  await phone.captureScreen('gate-units', '南门');
  await phone.tapButton('gateUnits.add');
  await phone.getControl('radio', '东门').click();
  await phone.captureScreen('gate-unit-form');
  await phone.tapButton('gateUnits.createCode');
  await phone.captureScreen('gate-unit-pairing-code', 'gateUnits.waiting');
  await phone.overrideApi('gate-units', EMPTY_PAGE);
  await phone.openPath('/gate-units');
  await phone.captureScreen('gate-units-empty', 'gateUnits.empty.title');
});

test('pass page', async ({ backend, page }) => {
  const { url, revokePass } = await getActivePass(backend);
  await page.goto(url);
  await saveScreenshot(page, 'pass-page');
  await revokePass();
  await page.reload();
  await saveScreenshot(page, 'pass-page-revoked');
});

test('gate unit', async ({ backend, page, colorScheme }) => {
  // The gate unit has one language setting and one theme, so the variants differ in orientation.
  await page.setViewportSize(
    colorScheme === 'dark' ? { width: 1024, height: 600 } : { width: 600, height: 1024 },
  );
  await (await openUnpairedGateUnit(page, backend)).tapKeys('4829');
  await saveScreenshot(page, 'gate-pairing');

  const gateUnit = await openGateUnit(page, backend);
  await saveScreenshot(page, 'gate-idle');
  await gateUnit.tapButton('Password');
  await saveScreenshot(page, 'gate-buildings');
  await gateUnit.selectResidence();
  await gateUnit.tapKeys('000');
  await saveScreenshot(page, 'gate-password');
  await gateUnit.tapKeys('000');
  await page.getByText('No entry').waitFor();
  await saveScreenshot(page, 'gate-denied');
  await gateUnit.typeFromReader(DEMO_CARD_NUMBERS.elderFob);
  await page.getByText('The door is open').waitFor();
  await saveScreenshot(page, 'gate-opened');
  await page.context().setOffline(true);
  await page.getByRole('status').waitFor();
  await saveScreenshot(page, 'gate-offline');
});
