import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { completeCheckout, getCheckoutPage, pickSpreadsheet } from '../support/payments';

test('bills and checkout', async ({ openPhone, backend }) => {
  const phone = await openPhone('owner');
  await phone.captureScreen('home-bills', '6栋2单元门');
  await phone.openPath('/bills');
  await phone.captureScreen('bills', 'bills.chartTitle');
  await phone.getControl('tab', 'bills.filters.paid').click();
  await phone.captureScreen('bills-paid', '公摊电费');
  await phone.getControl('tab', 'bills.filters.unpaid').click();
  await phone.tapButton('车位管理费');
  await phone.captureScreen('bill', 'bills.issuedAt');
  await phone.tapButton('bills.pay', { amount: '¥300.00' });
  await expect(getCheckoutPage(phone).getByRole('main')).toBeVisible();
  await phone.captureScreen('checkout');
  await phone.tapButton('bills.checkout.copyDetails');
  await phone.captureScreen('checkout-copy', 'bills.checkout.copyHint');
  await phone.tapButton('common.done');
  await phone.tapButton('common.back');
  await phone.captureScreen('bill-processing', 'bills.processingMessage');
  await phone.tapButton('bills.continuePayment');
  await completeCheckout(phone, backend, 'failed');
  await phone.captureScreen('checkout-failed', 'bills.payAgain');
  await phone.tapButton('bills.payAgain');
  await completeCheckout(phone, backend, 'paid');
  await phone.captureScreen('checkout-paid', 'bills.checkout.paidTitle');

  const owner = await backend.connectAs('owner');
  const { body } = await owner.get(owner.path + phone.page.url().match(/\/bills\/[^/]+/)[0]);
  await phone.page.goto(body.receipts[0].url);
  await phone.captureScreen('receipt-page', '¥300.00');
  const tenant = await openPhone('tenant', { path: '/bills' });
  await tenant.captureScreen('bills-empty', 'bills.empty.unpaidTitle');
});

test('finance', async ({ openPhone }) => {
  const phone = await openPhone('finance', { path: '/console' });
  await phone.captureScreen('console-finance', 'finance.report.rate');
  await phone.page.getByText(/^(6栋|Building 6)$/).scrollIntoViewIfNeeded();
  await phone.captureScreen('finance-arrears');
  await phone.tapButton('finance.bills');
  await phone.captureScreen('staff-bills', '储藏室租金');
  await phone.getText('储藏室租金').click();
  await phone.captureScreen('staff-bill', 'finance.owner');
  await phone.tapButton('finance.reminders.action');
  await phone.captureScreen('bill-reminder', 'finance.reminders.billMessage');
  await phone.tapButton('common.cancel');
  await phone.tapButton('finance.voiding.action');
  await phone.captureScreen('bill-void', 'finance.voiding.hint');
  await phone.tapButton('common.back');
  await phone.tapButton('finance.counter.action');
  await phone.captureScreen('counter-payment', 'finance.counter.hint');
  await phone.tapButton('finance.counter.submit');
  await phone.tapButton('finance.refund.action');
  await phone.captureScreen('receipt-refund', 'finance.refund.voidHint');

  await phone.openPath('/staff-bills/new');
  await phone.tapButton('finance.issue.items.property');
  await phone.fillField('bills.fields.period', '2030年一季度');
  await phone.captureScreen('issue-bills');
  await phone.tapButton('finance.issue.monthEnd');
  await phone.getControl('radio', 'finance.issue.targets.compound').click();
  await phone.getControl('radio', 'finance.issue.pricings.area').click();
  await phone.fillField('finance.issue.rate', '2.85');
  await phone.getText('finance.issue.total').scrollIntoViewIfNeeded();
  await phone.captureScreen('issue-bills-preview');
  await phone.tapButton('finance.issue.submit', { count: 896 });
  await phone.waitForText('finance.issue.done');
  await phone.openPath('/finance-export');
  await phone.captureScreen('finance-export', 'finance.export.submit');
});

test('imports and review', async ({ openPhone }) => {
  const phone = await openPhone('finance', { path: '/staff-bills/import' });
  await phone.captureScreen('import-bills', 'imports.template');
  await pickSpreadsheet(phone, [
    '房屋,收费项目,账期,金额,缴费截止日',
    '4-1-101,水费,2030-01,86.50,2030-01-31',
    '6-2-1203,水费,2030-01,八十,01/02/2030',
  ]);
  await phone.captureScreen('import-problems', 'imports.problemHint');

  await phone.openPath('/credits/import');
  await pickSpreadsheet(phone, [
    '交易日期,收入,对方户名,附言',
    '20270108,300,陈思远,6-2-1203 车位',
    '20270108,805.5,黄建国,物业费',
  ]);
  await phone.captureScreen('import-preview', 'imports.firstRows');
  await phone.tapButton('imports.apply');
  await phone.captureScreen('import-done', 'imports.done');
  await phone.tapButton('reconciliation.title');
  await phone.captureScreen('review-queue', '先交一半');
  await phone.getControl('tab', 'reconciliation.filters.archived').click();
  await phone.captureScreen('review-queue-empty', 'reconciliation.empty.archived.title');
  await phone.getControl('tab', 'reconciliation.filters.waiting').click();
  await phone.tapButton('刘洋');
  await phone.captureScreen('credit', 'reconciliation.suggestions');
  await phone.tapButton('reconciliation.refund.action');
  await phone.captureScreen('credit-refund', 'reconciliation.refund.hint');
  await phone.tapButton('common.back');
  await phone.tapButton('reconciliation.chooseBill');
  await phone.fillField('bills.search.label', '2-2-204');
  await phone.captureScreen('credit-bill-picker', '储藏室租金');
  await phone.getText('储藏室租金').click();
  await phone.captureScreen('credit-application', 'reconciliation.application.confirm');
  await phone.tapButton('reconciliation.application.confirm');
  await phone.waitForText('reconciliation.suggestions');

  await phone.overrideApi('imports/statement', 'pending');
  await phone.overrideApi('import-progress', { processedRowCount: 2000, rowCount: 3120 });
  await phone.openPath('/credits/import');
  await pickSpreadsheet(phone, ['']);
  await phone.captureScreen('import-progress', '3120');
});

test('shop', async ({ openPhone }) => {
  const phone = await openPhone('owner', { path: '/community?tab=shop' });
  await phone.captureScreen('shop', '赣南脐橙');
  await phone.tapButton('赣南脐橙');
  await phone.captureScreen('product', '果园现摘');
  await phone.tapButton('shop.buy');
  await phone.captureScreen('order-form', 'shop.form.quantity');
  await phone.tapButton('shop.form.submit', { amount: '¥39.90' });
  await phone.captureScreen('order', 'shop.orders.bill');
  await phone.openPath('/orders');
  await phone.captureScreen('orders', '桶装山泉水');

  const staff = await openPhone('customerService', { path: '/staff-orders' });
  await staff.captureScreen('staff-orders', '王秀兰');
  await staff.openPath('/staff-shop');
  await staff.captureScreen('staff-products', '赣南脐橙');
  await staff.tapButton('赣南脐橙');
  await staff.captureScreen('product-form', 'shop.products.photos');
  await staff.tapButton('common.back');
  await staff.tapButton('shop.products.add');
  await staff.tapButton('common.save');
  await staff.captureScreen('product-form-errors', 'validation.invalidAmount');
  await staff.tapButton('common.back');
  await staff.getControl('tab', 'shop.staff.tabs.vendors').click();
  await staff.captureScreen('vendors', '阿芳烘焙');
  await staff.tapButton('阿芳烘焙');
  await staff.captureScreen('vendor-form', 'shop.vendors.approvalHint');
  await staff.tapButton('common.back');
  await staff.tapButton('shop.vendors.add');
  await staff.captureScreen('vendor-new', 'shop.vendors.approvalHint');
});
