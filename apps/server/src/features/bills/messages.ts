import { formatBillTitle } from '@homeward/contracts/bills';
import { formatCalendarDate, type Language } from '@homeward/contracts/common';
import { formatMoney } from '@homeward/contracts/money';
import type { NotificationContent } from '@homeward/contracts/notifications';
import type { BillRow } from './columns';

const TEXTS = {
  billIssued: {
    zh: { title: '您有新的账单', body: '物业已发出新账单，请查看金额和缴费截止日。' },
    en: { title: 'You have a new bill', body: 'Open Bills to see the amount and the due date.' },
  },
  billReminder: {
    zh: { title: '缴费提醒', body: '您有账单已过缴费截止日，请尽快缴纳。如已转账请忽略。' },
    en: {
      title: 'Payment reminder',
      body: 'A bill is overdue. If you’ve just paid it, ignore this.',
    },
  },
  paymentReceived: {
    zh: { title: '缴费已到账', body: '物业已收到您的款项，可以查看收据了。' },
    en: { title: 'Payment received', body: 'Your receipt is ready.' },
  },
  paymentFailed: {
    zh: { title: '支付未成功', body: '请重新支付。' },
    en: { title: 'A payment didn’t go through', body: 'Please pay again.' },
  },
  paymentRefunded: {
    zh: { title: '物业已办理退款', body: '如未收到退款，请联系物业。' },
    en: { title: 'A payment was refunded', body: 'Call the property office if it doesn’t arrive.' },
  },
  billVoided: {
    zh: { title: '账单已作废', body: '作废的账单无需缴纳。' },
    en: { title: 'A bill was cancelled', body: 'You don’t need to pay it.' },
  },
} satisfies Record<string, NotificationContent['text']>;

export type BillEvent = keyof typeof TEXTS;

export function getBillPath(billId: string): string {
  return `/bills/${billId}`;
}

function describeBill(bill: BillRow, type: BillEvent, language: Language): string {
  const [amount, date] = [formatMoney(bill.dueMinor), formatCalendarDate(bill.dueDate, language)];
  const balance = { zh: `待缴 ${amount}，${date}截止。`, en: `${amount} to pay, due ${date}.` };
  const details = bill.dueMinor > 0 ? balance[language] : TEXTS[type][language].body;
  return `${formatBillTitle(bill, language)}${language === 'zh' ? '：' : ': '}${details}`;
}

/** Without `bill`, the text names no amount, so one notification serves every residence. */
export function buildBillNotification(
  compoundId: string,
  type: BillEvent,
  bill: BillRow | undefined,
): NotificationContent {
  const envelope = { type, compoundId, audience: 'resident' } as const;
  const text = TEXTS[type];
  if (!bill)
    return { ...envelope, text, path: type === 'paymentReceived' ? '/bills?tab=paid' : '/bills' };

  return {
    ...envelope,
    path: getBillPath(bill.id),
    text: {
      zh: { title: text.zh.title, body: describeBill(bill, type, 'zh') },
      en: { title: text.en.title, body: describeBill(bill, type, 'en') },
    },
  };
}
