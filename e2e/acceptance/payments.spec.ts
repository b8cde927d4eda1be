import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { completeCheckout, getCheckoutPage, pickSpreadsheet } from '../support/payments';

test('acceptance 10: a double tap on Pay creates one payment, which shows as processing and then as paid', async ({
  openPhone,
  backend,
}) => {
  const owner = await openPhone('owner');
  await owner.tapButton('桂语兰庭');
  await owner.getControl('radio', '滨江云邸').click();
  await owner.waitForText('¥871.20 to pay');
  await owner.tapButton('bills.goPay');
  await owner.tapButton('物业服务费');

  await owner.getControl('button', 'Pay ¥871.20').dblclick();

  await expect(getCheckoutPage(owner).getByText('Processing')).toBeVisible();
  await completeCheckout(owner, backend, 'paid');
  await owner.waitForText('bills.checkout.paidTitle');
  await expect(owner.getControl('button', 'bills.receipt.share')).toBeVisible();
  expect(backend.paymentTerminal.gateway.createdPaymentCount).toBe(1);
});

test('a bank transfer pays a bill through checkout and a statement import', async ({
  openPhone,
}) => {
  const owner = await openPhone('owner', { path: '/bills' });
  await owner.tapButton('物业服务费');
  await owner.tapButton('Pay ¥986.40');
  const paymentRef = await getCheckoutPage(owner)
    .getByText(/^HW\d{10}$/)
    .textContent();
  const finance = await openPhone('finance', { path: '/credits/import' });

  await pickSpreadsheet(finance, [
    '交易日期,收入,对方户名,附言',
    `2027/1/8,986.40,陈思远,${paymentRef}`,
  ]);
  await finance.tapButton('imports.apply');

  await finance.waitForText('imports.done');
  await owner.waitForText('bills.checkout.paidTitle');
  await expect(owner.getText('bills.methods.transfer')).toBeVisible();
});
