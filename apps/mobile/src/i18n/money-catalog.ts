import { billMessages } from '../features/bills/messages';
import { financeMessages } from '../features/finance/messages';
import { importMessages } from '../features/imports/messages';
import { reconciliationMessages } from '../features/reconciliation/messages';
import { shopMessages } from '../features/shop/messages';

export const MONEY_CATALOG = {
  bills: billMessages,
  finance: financeMessages,
  imports: importMessages,
  reconciliation: reconciliationMessages,
  shop: shopMessages,
};

export const moneyErrorMessages = {
  bankAccountMissing: {
    zh: '物业还没有设置收款账户，请到物业前台缴费。',
    en: 'The property office has no bank account set up yet. Please pay at the office.',
  },
  paymentGatewayUnavailable: {
    zh: '支付服务暂时连不上，没有扣款，请稍后重试。',
    en: 'We can’t reach the payment service. You weren’t charged. Try again in a moment.',
  },
  billClosed: { zh: '这笔账单已经缴清或作废。', en: 'This bill is already paid or void.' },
  billPartlyPaid: {
    zh: '这笔账单还有已收的款项，需要物业先退款。',
    en: 'Part of this bill is paid. The office must refund that first.',
  },
  amountExceedsDue: {
    zh: '金额超过了待缴金额，可能刚有款项到账。',
    en: 'That’s more than is due. A payment may have just arrived.',
  },
  feeOutOfRange: {
    zh: '算出的金额过大或过小，请检查单价和房屋面积。',
    en: 'A fee comes out too large or too small. Check the rate and the floor areas.',
  },
  residenceUnknown: {
    zh: '没有找到对应的房屋，请检查楼栋和房号。',
    en: 'No home matches. Check the building and room.',
  },
  nothingToIssue: {
    zh: '所选房屋已有这笔账单或缺少面积，没有可发的账单。',
    en: 'Nothing to issue: these homes already have this bill, or lack a floor area.',
  },
  alreadyRefunded: { zh: '这张收据已经退过款了。', en: 'This receipt was already refunded.' },
  creditChanged: {
    zh: '这笔款项刚被处理过，请返回查看最新状态。',
    en: 'This payment was just handled. Go back to see where it stands.',
  },
  spreadsheetTooLarge: {
    zh: '文件太大，请拆成不超过 20 MB、50,000 行的文件。',
    en: 'That file is too large. Split it into files of up to 20 MB and 50,000 rows.',
  },
  exportTooLarge: {
    zh: '超过 50,000 行，请缩短日期范围。',
    en: 'That’s over 50,000 rows. Choose a shorter period.',
  },
  productUnavailable: { zh: '这件商品已下架。', en: 'This product is no longer on sale.' },
  outOfStock: { zh: '库存不够了，请减少数量或改天再来。', en: 'There aren’t that many left.' },
  priceChanged: {
    zh: '价格刚有调整，请核对后重新提交。',
    en: 'The price just changed. Check it and order again.',
  },
  orderStatusChanged: {
    zh: '订单状态已变化，请查看最新状态。',
    en: 'This order has changed. Check where it stands.',
  },
};

export const moneyValidationMessages = {
  invalidAmount: {
    zh: '请输入大于 0 的金额，最多两位小数',
    en: 'Enter an amount above 0, with up to two decimals',
  },
  amountTooLarge: { zh: '金额太大了，请核对', en: 'That amount is too large' },
  amountAboveDue: { zh: '不能超过待缴金额', en: 'That’s more than is due' },
  invalidStock: { zh: '请输入 0 到 99999 之间的整数', en: 'Enter a whole number from 0 to 99,999' },
};
