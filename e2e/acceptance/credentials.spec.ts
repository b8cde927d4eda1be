import { TOKEN_KINDS } from '@homeward/contracts/qr-codes';
import { chromium, expect } from '@playwright/test';
import { TZDate } from '@date-fns/tz';
import { format, subDays } from 'date-fns';
import sharp from 'sharp';
import { DEMO_CARD_NUMBERS } from '../../dev/seed/credentials';
import { getQrCredential } from '../../test/server/credential-factories';
import { test } from '../support/fixtures';
import { registerAccount } from '../support/flows';
import { openGateUnit, openUnpairedGateUnit } from '../support/gate-unit';

/** Creates a pass with two entries in the app, and returns its credentials. */
async function createPassInApp(phone, backend) {
  await phone.tapButton('Visitors');
  await phone.tapButton('Add visitor');
  await phone.getControl('radio', 'Delivery').click();
  await phone.tapButton('Decrease Entries');
  await phone.tapButton('Create pass');
  await phone.waitForText('2 of 2');

  const owner = await backend.connectAs('owner');
  const passId = new URL(phone.page.url()).pathname.split('/').at(-1);
  return (await owner.get(`${owner.path}/visitor-passes/${passId}`)).body.credentials;
}

async function readVerdict(gateUnit, text: string) {
  await gateUnit.typeFromReader(text);
  const verdictText = await gateUnit.verdict.filter({ hasNotText: 'Checking' }).innerText();
  await gateUnit.verdict.dispatchEvent('click');
  await expect(gateUnit.verdict).toBeHidden();
  return verdictText;
}

test('acceptance 04: a pass with two entries opens twice, then is used', async ({
  openPhone,
  backend,
  page,
}) => {
  const phone = await openPhone('owner');
  const { qrToken } = await createPassInApp(phone, backend);
  const gateUnit = await openGateUnit(page, backend);

  expect(await readVerdict(gateUnit, qrToken)).toContain('The door is open');
  expect(await readVerdict(gateUnit, qrToken)).toContain('The door is open');
  expect(await readVerdict(gateUnit, qrToken)).toContain('This pass is used up');

  expect(backend.getDoor('南门').simulator.openCount).toBe(2);
  await phone.waitForText('0 of 2');
  await phone.waitForText('visitors.statuses.used');
});

test('acceptance 05: a revoked pass is denied', async ({ openPhone, backend, page }) => {
  const phone = await openPhone('owner');
  const { qrToken } = await createPassInApp(phone, backend);
  await phone.tapButton('Revoke');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();
  await phone.waitForText('visitors.inactiveHint');

  expect(await readVerdict(await openGateUnit(page, backend), qrToken)).toContain('No entry');
  expect(backend.getDoor('南门').simulator.openCount).toBe(0);
});

test('acceptance 06: a tenant whose lease ended yesterday is expired and opens no door', async ({
  openPhone,
  backend,
}) => {
  const tenant = { phoneNumber: '13912345678', displayName: 'Test Tenant' };
  const ownerPhone = await openPhone('owner', { path: '/household' });
  await ownerPhone.tapButton('Add member');
  await ownerPhone.getControl('radio', 'Tenant').click();
  await ownerPhone.fillField('Name', tenant.displayName);
  await ownerPhone.fillField('Phone number', tenant.phoneNumber);
  await ownerPhone.tapButton('Lease end date');
  const yesterday = subDays(TZDate.tz('Asia/Shanghai'), 1);
  await ownerPhone.getControl('radio', format(yesterday, 'MMM d, yyyy')).click();
  await ownerPhone.waitForText('bindings.terms.pastEndDate');
  await ownerPhone.page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(ownerPhone.getControl('button', tenant.displayName)).toContainText('Ended');

  const tenantPhone = await openPhone(null);
  await registerAccount(tenantPhone, backend, tenant);

  await tenantPhone.waitForText('Your access has ended');
  await expect(tenantPhone.getControl('button', 'Open Door')).toBeDisabled();
});

test('acceptance 12: a blocked resident is denied by every method', async ({
  openPhone,
  backend,
  page,
}) => {
  const guardPhone = await openPhone('guard', { path: '/console?section=people' });
  await guardPhone.getControl('tab', 'Block list').click();
  await guardPhone.tapButton('Block a person');
  await guardPhone.tapButton('陈思远');
  await guardPhone.fillField('Reason', 'Court order');
  await guardPhone.tapButton('Block a person');
  await guardPhone.waitForText('Added by');

  const owner = await backend.connectAs('owner');
  const gateUnit = await openGateUnit(page, backend);
  await readVerdict(gateUnit, (await getQrCredential(owner)).token);
  await readVerdict(gateUnit, (await getQrCredential(owner, TOKEN_KINDS.healthCode)).token);
  await readVerdict(gateUnit, DEMO_CARD_NUMBERS.ownerIdCard);
  await gateUnit.tapButton('Password');
  await gateUnit.selectResidence();
  await gateUnit.tapKeys((await owner.get(`${owner.path}/password`)).body.password);
  await expect(gateUnit.verdict).toContainText('No entry');
  const ownerPhone = await openPhone('owner');
  await ownerPhone.tapButton('Open 南门');
  await ownerPhone.waitForText('errors.personBlocked');

  const events = (await owner.get(`${owner.path}/open-events`)).body.items;
  const blockedMethods = events
    .filter((event) => event.denialReason === 'personBlocked')
    .map((event) => event.method);
  expect(blockedMethods).toEqual(['tap', 'password', 'idCard', 'healthCode', 'qr']);
  expect(backend.getDoor('南门').simulator.openCount).toBe(0);
});

test("the gate unit's camera decodes the pass page's QR image, and submits it once", async ({
  openPhone,
  backend,
  page,
  launchOptions,
}, testInfo) => {
  const { url } = await createPassInApp(await openPhone('owner'), backend);
  await page.goto(url);
  const videoPath = testInfo.outputPath('camera.mjpeg');
  await sharp(await page.getByRole('img', { name: 'Entry QR code' }).screenshot())
    .resize(640, 480, { fit: 'contain', background: 'gray' })
    .jpeg()
    .toFile(videoPath);
  await using browser = await chromium.launch({
    ...launchOptions,
    args: [...launchOptions.args, `--use-file-for-fake-video-capture=${videoPath}`],
  });

  const gateUnit = await openGateUnit(await browser.newPage(), backend);

  await expect(gateUnit.verdict).toContainText('The door is open');
  await expect(gateUnit.verdict).toBeHidden();
  expect(backend.getDoor('南门').simulator.openCount).toBe(1);
});

test('an admin pairs a gate unit with a one-time code', async ({ openPhone, backend, page }) => {
  const phone = await openPhone('admin', { path: '/gate-units/new' });
  await phone.getControl('radio', '东门').click();
  await phone.tapButton('Get a pairing code');
  const pairingCode = await phone.page.getByText(/^\d{3} \d{3} \d{3}$/).innerText();
  const gateUnit = await openUnpairedGateUnit(page, backend);

  await gateUnit.tapKeys(pairingCode.replaceAll(' ', ''));

  await expect(page.getByRole('heading', { name: '东门' })).toBeVisible();
  await phone.waitForText('gateUnits.paired.message');
});

test('the gate unit shows that it is offline, and recovers by itself', async ({
  backend,
  page,
}) => {
  await page.clock.install();
  await openGateUnit(page, backend);
  await page.context().setOffline(true);
  await page.clock.fastForward(10_000);
  await expect(page.getByRole('status')).toContainText('Offline');

  await page.context().setOffline(false);

  await expect(page.getByRole('status')).toBeHidden();
});
