import type { Messages } from '../../i18n/messages';

export const reconciliationMessages = {
  title: { zh: '核对款项', en: 'Review queue' },
  tile: { zh: '核对款项', en: 'Review' },
  detailTitle: { zh: '到账详情', en: 'Money received' },
  filters: {
    waiting: { zh: '待核对', en: 'To review' },
    archived: { zh: '其他收入', en: 'Other income' },
  },
  empty: {
    waiting: {
      title: { zh: '款项都核对完了', en: 'Nothing to review' },
      message: {
        zh: '编号或金额对不上的到账会出现在这里。',
        en: 'Money whose reference or amount doesn’t match a bill appears here.',
      },
    },
    archived: {
      title: { zh: '没有其他收入', en: 'No other income' },
      message: {
        zh: '利息等与账单无关的到账，可以归到这里。',
        en: 'Keep interest and other money that pays no bill here.',
      },
    },
  },
  reasons: {
    unreferenced: { zh: '没有缴费编号', en: 'No reference' },
    partial: { zh: '少付', en: 'Underpaid' },
    excess: { zh: '多付', en: 'Overpaid' },
    duplicate: { zh: '重复付款', en: 'Paid twice' },
    billVoid: { zh: '账单已作废', en: 'Bill is void' },
  },
  unknownPayer: { zh: '未注明付款人', en: 'No payer given' },
  receivedOn: { zh: '{{date}}到账 {{amount}}', en: '{{amount}} received {{date}}' },
  memo: { zh: '附言', en: 'Memo' },
  noMemo: { zh: '没有附言', en: 'No memo' },
  suggestions: { zh: '可能对应的账单', en: 'Likely bills' },
  matchKinds: {
    reference: { zh: '缴费编号相符', en: 'Same reference' },
    residence: { zh: '同一房屋', en: 'Same home' },
    address: { zh: '附言里的房号', en: 'Home named in the memo' },
    payerName: { zh: '付款人与住户同名', en: 'Payer has a resident’s name' },
    amount: { zh: '仅金额相同', en: 'Only the amount matches' },
  },
  chooseBill: { zh: '查找其他账单', en: 'Find another bill' },
  resolved: { zh: '这笔款项已处理完毕。', en: 'All of this money is accounted for.' },
  application: {
    title: { zh: '把 {{amount}} 记到这笔账单？', en: 'Apply {{amount}} to this bill?' },
    exact: {
      zh: '账单将缴清，住户会收到收据。',
      en: 'The bill will be paid, and the resident gets a receipt.',
    },
    partial: { zh: '入账后，账单还差 {{amount}}。', en: '{{amount}} will still be due.' },
    excess: {
      zh: '账单将缴清，剩余 {{amount}} 继续留待核对。',
      en: 'The bill will be paid, and {{amount}} stays in the queue.',
    },
    confirm: { zh: '确认入账', en: 'Apply' },
    done: { zh: '已入账', en: 'Applied' },
  },
  archive: { zh: '归为其他收入', en: 'Not for a bill' },
  restore: { zh: '移回待核对', en: 'Move back to review' },
  refund: {
    action: { zh: '登记退款', en: 'Record refund' },
    reason: { zh: '退款原因', en: 'Reason' },
    hint: {
      zh: '这里只做登记，不会转出款项。请先通过银行或前台退还，登记后不能撤销。',
      en: 'This records the refund, and moves no money. Return it by bank or at the counter first. It can’t be undone.',
    },
    submit: { zh: '登记退款 {{amount}}', en: 'Record refund of {{amount}}' },
    done: { zh: '退款已登记', en: 'Refund recorded' },
  },
  import: {
    title: { zh: '导入流水', en: 'Import statement' },
    tile: { zh: '导入流水', en: 'Statement' },
    introTitle: { zh: '用银行流水对账', en: 'Match a bank statement' },
    introMessage: {
      zh: '直接选择网银导出的文件。缴费编号和金额都对得上的自动入账，重复导入不会重复记账。',
      en: 'Choose the file as the bank exports it. Transfers with the right reference and amount pay their bills, and none counts twice.',
    },
  },
} satisfies Messages;
