import type { Language, Localized } from '@homeward/contracts/common';
import type { Notification } from '@homeward/contracts/notifications';
import type { Email } from '../../ports/email-sender';
import { buildAppLink } from './app-link';

const SUBJECT_PREFIXES: Localized = { zh: '【归家】', en: 'Homeward: ' };
const LINK_LABELS: Localized = { zh: '在归家中查看：', en: 'Open in Homeward: ' };

export function buildNotificationEmail(
  { id, text }: Notification,
  language: Language,
  publicUrl: string,
): Omit<Email, 'to'> {
  const { title, body } = text[language];
  return {
    subject: `${SUBJECT_PREFIXES[language]}${title}`,
    text: `${body}\n\n${LINK_LABELS[language]}${buildAppLink(publicUrl, id)}`,
  };
}
