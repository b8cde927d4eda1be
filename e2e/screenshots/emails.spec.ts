import type { Page } from '@playwright/test';
import { raiseAlarm } from '../../test/server/alarm-factories';
import { waitUntil } from '../../test/wait-until';
import type { Backend } from '../support/backend';
import { test } from '../support/fixtures';
import { requestSignInCode } from '../support/flows';
import { saveScreenshot } from '../support/screenshots';

const READER_HTML = `<!doctype html><html lang="en"><title>Email</title>
<meta name="color-scheme" content="light dark">
<body style="margin: 20px; background: Canvas; font: 16px/1.5 Inter, 'Noto Sans CJK SC'; overflow-wrap: anywhere">
<h1 style="font-size: 20px"></h1><p style="white-space: pre-wrap"></p>`;

/** Emails are plain text, so the page adds only line wrapping. */
async function captureEmail(page: Page, backend: Backend, name: string, subjectPattern: RegExp) {
  const email = await waitUntil(() =>
    backend.inbox.emails.find(({ subject }) => subjectPattern.test(subject)),
  );
  await page.setContent(READER_HTML);
  await page.evaluate(({ subject, text }) => {
    document.querySelector('h1').textContent = subject;
    document.querySelector('p').textContent = text;
  }, email);
  await saveScreenshot(page, name);
}

test('emails', async ({ openPhone, backend, page, locale }) => {
  await backend.database
    .updateTable('users')
    .set({ language: locale.slice(0, 2) })
    .execute();
  const phone = await openPhone(null);
  await requestSignInCode(phone, '13912345678');
  await captureEmail(page, backend, 'email-sign-in-code', /^\d{6}/);

  await raiseAlarm(await backend.connectAs('owner'), { type: 'fire' });
  await captureEmail(page, backend, 'email-alarm', new RegExp(phone.t('alarms.typeTitles.fire')));
});
