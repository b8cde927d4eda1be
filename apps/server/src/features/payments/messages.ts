const CHINESE_MESSAGES = {
  title: '收银台',
  processing: '等待到账',
  transferTitle: '银行转账',
  memoHint: '转账时，请在附言里填写这个缴费编号',
  transferHint: '请按上面的金额转账。物业核对到账后会通知您，通常需要 1 至 3 个工作日。',
  terminalTitle: '到物业前台付款',
  terminalHint: '向收款终端出示二维码，付款后自动出具收据',
  qrCode: '付款二维码',
  paid: { title: '缴费成功', message: '可以在账单里查看收据。' },
  ended: { title: '这次支付已结束', message: '如仍需缴费，请回到账单重新发起。' },
};

const ENGLISH_MESSAGES: typeof CHINESE_MESSAGES = {
  title: 'Checkout',
  processing: 'Processing',
  transferTitle: 'Pay by bank transfer',
  memoHint: 'Put this reference in the transfer’s memo',
  transferHint:
    'Transfer the exact amount. We’ll tell you when the office has confirmed it, usually in 1 to 3 working days.',
  terminalTitle: 'Pay at the property office',
  terminalHint: 'Show this code to the payment terminal',
  qrCode: 'Payment QR code',
  paid: { title: 'Payment complete', message: 'Your receipt is with the bill.' },
  ended: { title: 'This payment has ended', message: 'To pay, start again from the bill.' },
};

export const CHECKOUT_MESSAGES = { zh: CHINESE_MESSAGES, en: ENGLISH_MESSAGES };
