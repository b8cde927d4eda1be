import { expect } from '@playwright/test';
import type { Backend } from './backend';

export function getCheckoutPage(phone) {
  return phone.page.frameLocator(`iframe[title="${phone.t('bills.checkout.title')}"]`);
}

/** Waits for checkout, then settles or fails the newest payment with a signed confirmation. */
export async function completeCheckout(
  phone,
  { paymentTerminal }: Backend,
  status: 'paid' | 'failed',
) {
  await expect(getCheckoutPage(phone).getByRole('main')).toBeVisible();
  const [{ paymentRef }] = await paymentTerminal.listPayments();
  await paymentTerminal.completePayment(paymentRef, status);
}

/** Picks a CSV file in the open import screen, through the preview's file chooser. */
export async function pickSpreadsheet(phone, lines: string[], buttonText = 'imports.choose') {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton(buttonText);
  await (
    await fileChooser
  ).setFiles({ name: '一月明细.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
}
