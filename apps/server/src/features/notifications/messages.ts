import type { Language, Localized } from '@homeward/contracts/common';
import type { NotificationContent } from '@homeward/contracts/notifications';
import type { Email } from '../../ports/email-sender';

const SUBJECT_PREFIXES: Localized = { zh: '【归家】', en: 'Homeward: ' };
const LINK_LABELS: Localized = { zh: '在归家中查看：', en: 'Open in Homeward: ' };

export function buildNotificationEmail(
  { text, path }: NotificationContent,
  language: Language,
): Omit<Email, 'to'> {
  const { title, body } = text[language];
  return {
    subject: `${SUBJECT_PREFIXES[language]}${title}`,
    text: `${body}\n\n${LINK_LABELS[language]}homeward:/${path}`,
  };
}
