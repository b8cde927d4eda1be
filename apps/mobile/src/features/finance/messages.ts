import { EXPORT_NAMES } from '@homeward/contracts/finance';
import type { Messages } from '../../i18n/messages';

export const financeMessages = {
  title: { zh: '收费', en: 'Finance' },
  bills: { zh: '查账收款', en: 'Bills' },
  noBankAccount: {
    zh: '小区还没有收款账户，住户暂时只能到前台缴费。',
    en: 'The compound has no bank account, so residents can pay only at the counter.',
  },
  askAdmin: { zh: '请管理员添加收款账户', en: 'Ask an admin to add an account' },
  report: {
    rate: { zh: '近一年收缴率', en: 'Collected in the past year' },
    totals: { zh: '已收 {{paid}} / 应收 {{billed}}', en: '{{paid}} of {{billed}}' },
    chart: { zh: '近半年入账', en: 'Last six months' },
    arrears: { zh: '各楼栋欠费', en: 'Arrears by building' },
    overdueTotal: { zh: '逾期 {{amount}}', en: '{{amount}} overdue' },
    overdueHomes_one: { zh: '{{count}} 户逾期', en: '{{count}} home behind' },
    overdueHomes_other: { zh: '{{count}} 户逾期', en: '{{count}} homes behind' },
    buildingRate: { zh: '收缴率 {{rate}}', en: '{{rate}} paid' },
  },
  building: { zh: '楼栋', en: 'Building' },
  owner: { zh: '登记业主', en: 'Owner on the roster' },
  reminders: {
    action: { zh: '催缴', en: 'Remind' },
    title: { zh: '发送缴费提醒？', en: 'Send payment reminders?' },
    overdueMessage: {
      zh: '有逾期账单的住户会收到提醒，每笔账单一天最多一次。',
      en: 'Residents with an overdue bill get one, at most once a day per bill.',
    },
    billMessage: {
      zh: '能缴这笔账单的住户会收到提醒，一天最多一次。',
      en: 'Residents who can pay this bill get one, at most once a day.',
    },
    confirm: { zh: '发送提醒', en: 'Send' },
    sent_one: { zh: '已提醒 {{count}} 户', en: 'Reminded {{count}} home' },
    sent_other: { zh: '已提醒 {{count}} 户', en: 'Reminded {{count}} homes' },
    limit: { zh: '24 小时内提醒过的不会再发。', en: 'Nobody is reminded twice in 24 hours.' },
    unreachable_one: {
      zh: '有 {{count}} 户没有使用归家，请电话或上门联系。',
      en: '{{count}} home doesn’t use the app. Call or visit.',
    },
    unreachable_other: {
      zh: '有 {{count}} 户没有使用归家，请电话或上门联系。',
      en: '{{count}} homes don’t use the app. Call or visit them.',
    },
  },
  issue: {
    title: { zh: '发账单', en: 'Issue bills' },
    items: {
      property: { zh: '物业服务费', en: 'Property fee' },
      parking: { zh: '车位管理费', en: 'Parking' },
      water: { zh: '水费', en: 'Water' },
    },
    periodPlaceholder: { zh: '如 2027年1月、2027年一季度', en: 'Such as 2027-01 or 2027 Q1' },
    monthEnd: { zh: '本月底', en: 'End of this month' },
    nextMonthEnd: { zh: '下月底', en: 'End of next month' },
    target: { zh: '发给', en: 'Send to' },
    targets: {
      residence: { zh: '一户', en: 'One home' },
      buildings: { zh: '部分楼栋', en: 'Buildings' },
      compound: { zh: '全小区', en: 'All homes' },
    },
    pricing: { zh: '计费方式', en: 'Pricing' },
    pricings: {
      fixed: { zh: '固定金额', en: 'Fixed amount' },
      area: { zh: '按面积', en: 'By floor area' },
    },
    amount: { zh: '每户金额', en: 'Amount per home' },
    rate: { zh: '每平方米每月单价', en: 'Rate per m² per month' },
    monthCount: { zh: '月数', en: 'Months' },
    formula: {
      zh: '面积 × 单价 × 月数，四舍五入到分',
      en: 'Area × rate × months, rounded to the fen',
    },
    total: { zh: '本次应收合计', en: 'Total to bill' },
    alreadyBilled: {
      zh: '{{count}} 户已有这笔账单，将跳过',
      en: 'Skipping {{count}} already billed',
    },
    missingArea: {
      zh: '{{count}} 户没有登记面积，将跳过',
      en: 'Skipping {{count}} without a floor area',
    },
    submit_one: { zh: '发出 {{count}} 笔账单', en: 'Issue {{count}} bill' },
    submit_other: { zh: '发出 {{count}} 笔账单', en: 'Issue {{count}} bills' },
    done: { zh: '账单已发出', en: 'Bills issued' },
  },
  counter: {
    action: { zh: '前台收款', en: 'Record payment' },
    amount: { zh: '实收金额', en: 'Amount received' },
    hint: {
      zh: '可以只收一部分，余下的仍为待缴。',
      en: 'You can take part of it. The rest stays due.',
    },
    processingWarning: {
      zh: '住户已发起线上支付。请先确认没有转过账，以免重复收款。',
      en: 'The resident has started a payment. Check that they haven’t already sent the money.',
    },
    submit: { zh: '确认收款并开收据', en: 'Confirm and issue receipt' },
    done: { zh: '已收款', en: 'Payment recorded' },
  },
  voiding: {
    action: { zh: '作废', en: 'Void' },
    title: { zh: '作废账单', en: 'Void bill' },
    reason: { zh: '作废原因', en: 'Reason' },
    hint: {
      zh: '住户能看到原因。作废后不能恢复，但可以重新发账单。',
      en: 'Residents see the reason. It can’t be undone, but you can issue a new bill.',
    },
    includesBatch: { zh: '同批账单一并作废', en: 'Void the whole batch' },
    batchHint: {
      zh: '同时发出且未收款的还有 {{count}} 笔',
      en: '{{count}} more issued with it, with nothing paid',
    },
    submit_one: { zh: '作废 {{count}} 笔账单', en: 'Void {{count}} bill' },
    submit_other: { zh: '作废 {{count}} 笔账单', en: 'Void {{count}} bills' },
  },
  refund: {
    action: { zh: '退款', en: 'Refund' },
    shouldVoidBill: { zh: '同时作废账单', en: 'Also void the bill' },
    voidHint: { zh: '不作废的话，账单会恢复为待缴', en: 'Otherwise the amount is due again' },
  },
  import: {
    title: { zh: '导入账单', en: 'Import bills' },
    introTitle: { zh: '从表格批量发账单', en: 'Issue bills from a spreadsheet' },
    introMessage: {
      zh: '适合水电等每户金额不同的费用。表格需要有房屋、收费项目、账期、金额和缴费截止日。',
      en: 'For fees that differ by home, such as water. It needs the columns Home, Item, Period, Amount and Due date.',
    },
    next: { zh: '查看账单', en: 'See the bills' },
  },
  export: {
    title: { zh: '导出表格', en: 'Export' },
    kinds: EXPORT_NAMES,
    descriptions: {
      bills: { zh: '缴费截止日在所选日期内的账单', en: 'Bills that fall due in the period' },
      arrears: { zh: '目前所有逾期未缴的账单', en: 'Every bill that is overdue now' },
      receipts: { zh: '开出的收据及其退款', en: 'Receipts issued, and their refunds' },
      credits: { zh: '每笔到账的去向，供对账', en: 'Where each amount went' },
    },
    startDate: { zh: '开始日期', en: 'From' },
    endDate: { zh: '结束日期', en: 'Until' },
    submit: { zh: '导出 Excel', en: 'Export to Excel' },
  },
} satisfies Messages;
