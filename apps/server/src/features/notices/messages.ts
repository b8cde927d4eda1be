import type { NoticeContent } from '@homeward/contracts/notices';
import type { NotificationContent } from '@homeward/contracts/notifications';

/** Bounds the payload that every open app receives. */
const MAX_EXCERPT_LENGTH = 300;

export type PublishedNotice = NoticeContent & { id: string; compoundId: string };

function toExcerpt(body: string): string {
  const codePoints = Array.from(body);
  return codePoints.length > MAX_EXCERPT_LENGTH
    ? `${codePoints.slice(0, MAX_EXCERPT_LENGTH).join('')}…`
    : body;
}

export function getNoticePath(noticeId: string): string {
  return `/notices/${noticeId}`;
}

export function buildNoticePublished({
  id,
  compoundId,
  title,
  body,
}: PublishedNotice): NotificationContent {
  const text = { title, body: toExcerpt(body) };
  return {
    type: 'noticePublished',
    audience: 'resident',
    compoundId,
    path: getNoticePath(id),
    text: { zh: text, en: text },
    topics: ['notices'],
  };
}
