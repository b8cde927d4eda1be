import { BILL_FIELD_NAMES, BILL_STATUS_NAMES } from '@homeward/contracts/bills';
import { PAYMENT_METHOD_NAMES } from '@homeward/contracts/ledger';
import { TRANSFER_FIELD_NAMES } from '@homeward/contracts/payments';
import type { Messages } from '../../i18n/messages';

export const billMessages = {
  title: { zh: '账单', en: 'Bills' },
  largeTile: { zh: '缴费', en: 'Bills' },
  detailTitle: { zh: '账单详情', en: 'Bill' },
  fields: BILL_FIELD_NAMES,
  transferFields: TRANSFER_FIELD_NAMES,
  statuses: BILL_STATUS_NAMES,
  methods: PAYMENT_METHOD_NAMES,
  filters: {
    unpaid: { zh: '待缴', en: 'Unpaid' },
    overdue: { zh: '逾期', en: 'Overdue' },
    paid: { zh: '已缴', en: 'Paid' },
    all: { zh: '全部', en: 'All' },
  },
  totalDue: { zh: '待缴合计', en: 'Total due' },
  amountToPay: { zh: '待缴 {{amount}}', en: '{{amount}} to pay' },
  billCount_one: { zh: '{{count}} 笔账单', en: '{{count}} bill' },
  billCount_other: { zh: '{{count}} 笔账单', en: '{{count}} bills' },
  overdueCount: { zh: '{{count}} 笔已逾期', en: '{{count}} overdue' },
  overdueDays_one: { zh: '已逾期 {{count}} 天', en: '{{count}} day overdue' },
  overdueDays_other: { zh: '已逾期 {{count}} 天', en: '{{count}} days overdue' },
  dueOn: { zh: '{{day}}到期', en: 'Due {{day}}' },
  paidOn: { zh: '{{day}}缴清', en: 'Paid {{day}}' },
  order: { zh: '商城订单', en: 'Shop order' },
  viewOrder: { zh: '查看订单', en: 'View order' },
  issuedAt: { zh: '出账时间', en: 'Issued' },
  paidSoFar: { zh: '已缴金额', en: 'Paid so far' },
  chartTitle: { zh: '近半年缴费', en: 'Last six months' },
  chartTotal: { zh: '共 {{amount}}', en: '{{amount}} in all' },
  notPermitted: {
    zh: '房屋的账单需业主授权后才能查看和缴纳。这里只显示您自己的订单。',
    en: 'The owner decides who sees and pays the home’s bills. Only your own orders appear here.',
  },
  empty: {
    unpaidTitle: { zh: '没有待缴账单', en: 'Nothing to pay' },
    unpaidMessage: { zh: '有新账单时会通知您。', en: 'We’ll tell you when a new bill arrives.' },
    showPaid: { zh: '查看缴费记录', en: 'See paid bills' },
    paidTitle: { zh: '还没有缴费记录', en: 'No payments yet' },
    paidMessage: {
      zh: '缴清的账单和收据会保存在这里。',
      en: 'Paid bills and their receipts are kept here.',
    },
    showUnpaid: { zh: '查看待缴账单', en: 'See unpaid bills' },
  },
  goPay: { zh: '去缴费', en: 'Pay' },
  pay: { zh: '支付 {{amount}}', en: 'Pay {{amount}}' },
  payAgain: { zh: '重新支付', en: 'Pay again' },
  continuePayment: { zh: '查看付款信息', en: 'How to pay' },
  processingMessage: {
    zh: '到账后会通知您，已付款请勿重复支付。',
    en: 'We’ll tell you when the money arrives. If you’ve paid, don’t pay again.',
  },
  failedMessage: {
    zh: '这次支付没有成功，可以重新支付。',
    en: 'The payment didn’t go through. You can pay again.',
  },
  voidCauses: {
    staff: { zh: '原因：{{reason}}', en: 'Reason: {{reason}}' },
    orderCancelled: { zh: '订单已取消。', en: 'The order was cancelled.' },
    orderExpired: {
      zh: '订单 7 天未付款，已自动取消。',
      en: 'The order was cancelled after 7 days unpaid.',
    },
  },
  cancellation: {
    action: { zh: '取消支付', en: 'Cancel payment' },
    title: { zh: '取消这次支付？', en: 'Cancel this payment?' },
    message: {
      zh: '账单会恢复为待缴。已经转出的款项到账后仍会入账。',
      en: 'The bill goes back to unpaid. Money you’ve already sent still counts when it arrives.',
    },
    keep: { zh: '继续等待', en: 'Keep waiting' },
  },
  checkout: {
    title: { zh: '收银台', en: 'Checkout' },
    copyDetails: { zh: '复制转账信息', en: 'Copy transfer details' },
    copyHint: {
      zh: '逐项复制到手机银行，缴费编号填在附言里。',
      en: 'Paste each into your banking app. The reference goes in the memo.',
    },
    copy: { zh: '复制', en: 'Copy' },
    copyField: { zh: '复制：{{name}}', en: 'Copy {{name}}' },
    copied: { zh: '已复制', en: 'Copied' },
    waiting: {
      zh: '到账后，这里会自动显示收据',
      en: 'Your receipt appears here once the payment is confirmed',
    },
    paidTitle: { zh: '支付成功', en: 'Payment complete' },
    paidMessage: { zh: '物业已确认到账。', en: 'The property office has received it.' },
    endedTitle: { zh: '这次支付已结束', en: 'This payment has ended' },
    endedMessage: { zh: '请返回账单查看最新状态。', en: 'Go back to see where the bill stands.' },
  },
  receipt: {
    title: { zh: '电子收据', en: 'Receipt' },
    received: { zh: '已收款', en: 'Received' },
    refunded: { zh: '已退款', en: 'Refunded' },
    refundReason: { zh: '退款原因', en: 'Refund reason' },
    share: { zh: '分享收据', en: 'Share receipt' },
    shareText: {
      zh: '{{compoundName}}缴费收据：{{title}}，{{amount}}。{{url}}',
      en: '{{compoundName}} receipt: {{title}}, {{amount}}. {{url}}',
    },
  },
  search: {
    label: { zh: '房号、项目或缴费编号', en: 'Room, item or reference' },
    emptyTitle: { zh: '没有符合的账单', en: 'No bills match' },
    emptyMessage: {
      zh: '可以输入 6-2-1203 这样的房号查找。',
      en: 'You can search for a home, such as 6-2-1203.',
    },
  },
} satisfies Messages;
