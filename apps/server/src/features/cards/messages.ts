import type { CardDecision } from '@homeward/contracts/cards';
import type { NotificationContent } from '@homeward/contracts/notifications';

const DECISION_TEXTS: Record<CardDecision, NotificationContent['text']> = {
  approve: {
    zh: { title: '身份证已通过核验', body: '现在可以在门口机刷身份证开门了。' },
    en: {
      title: 'Your ID card is verified',
      body: 'You can now open doors with it at the card reader.',
    },
  },
  reject: {
    zh: { title: '身份证未通过核验', body: '请核对号码后重新提交，或带上身份证到物业办理。' },
    en: {
      title: 'Your ID card wasn’t verified',
      body: 'Check the number and submit it again, or bring the card to the property office.',
    },
  },
};

export function buildCardReviewed(compoundId: string, decision: CardDecision): NotificationContent {
  return {
    type: 'cardReviewed',
    audience: 'resident',
    compoundId,
    path: '/doors?tab=cards',
    text: DECISION_TEXTS[decision],
  };
}
