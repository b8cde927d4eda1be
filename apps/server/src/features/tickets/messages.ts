import type { Localized } from '@homeward/contracts/common';
import type { NotificationContent } from '@homeward/contracts/notifications';
import type { TicketAction, TicketKind } from '@homeward/contracts/tickets';
import type { NewNotification } from '../notifications/service';
import type { Assignee } from './queue-repository';
import type { LockedTicket } from './repository';

// A notification to staff holds neither the author nor the author's text, which could identify them.

type Ticket = Pick<LockedTicket, 'id' | 'compoundId' | 'kind'>;
type TextBuilder = (kind: Localized) => NotificationContent['text'];

const KIND_NAMES: Record<TicketKind, Localized> = {
  repair: { zh: '报修', en: 'repair' },
  complaint: { zh: '投诉', en: 'complaint' },
  suggestion: { zh: '建议', en: 'suggestion' },
};

const STAFF_ACTION_TEXTS: Record<TicketAction, TextBuilder> = {
  start: (kind) => ({
    zh: { title: `您的${kind.zh}正在处理`, body: '物业已开始处理，完成后会通知您。' },
    en: { title: `Your ${kind.en} is in progress`, body: 'We’ll tell you when it’s done.' },
  }),
  finish: (kind) => ({
    zh: { title: `您的${kind.zh}已处理完成`, body: '请确认结果，并为这次服务评分。' },
    en: { title: `Your ${kind.en} is done`, body: 'Check the result and rate the work.' },
  }),
  close: (kind) => ({
    zh: { title: `您的${kind.zh}已关闭`, body: '如有疑问，请联系物业。' },
    en: { title: `Your ${kind.en} was closed`, body: 'The property office can tell you more.' },
  }),
  reopen: (kind) => ({
    zh: { title: `您的${kind.zh}已重新处理`, body: '物业会继续跟进。' },
    en: { title: `Your ${kind.en} was reopened`, body: 'Staff are working on it again.' },
  }),
};

function buildNotification(
  type: string,
  audience: NotificationContent['audience'],
  { id, compoundId, kind }: Ticket,
  buildText: TextBuilder,
): NotificationContent {
  const path = audience === 'staff' ? `/staff-tickets/${id}` : `/tickets/${id}`;
  return { type, audience, compoundId, path, text: buildText(KIND_NAMES[kind]) };
}

export function buildTicketCreated(ticket: Ticket): NotificationContent {
  return buildNotification('ticketCreated', 'staff', ticket, (kind) => ({
    zh: { title: `有新的${kind.zh}`, body: '请查看并安排处理。' },
    en: { title: `New ${kind.en}`, body: 'It’s waiting to be assigned.' },
  }));
}

export function buildAssignmentForAssignee(ticket: Ticket): NotificationContent {
  return buildNotification('ticketAssigned', 'staff', ticket, (kind) => ({
    zh: { title: `有一条${kind.zh}派给了您`, body: '请查看并尽快处理。' },
    en: { title: `A ${kind.en} was assigned to you`, body: 'Open it to get started.' },
  }));
}

export function buildAssignmentForAuthor(
  ticket: Ticket,
  { userId, displayName }: Assignee,
): NewNotification {
  const content = buildNotification('ticketAssigned', 'resident', ticket, (kind) => ({
    zh: { title: `您的${kind.zh}已派单`, body: `由${displayName ?? '物业'}负责跟进。` },
    en: {
      title: `Your ${kind.en} was assigned`,
      body: `${displayName ?? 'The property office'} will take care of it.`,
    },
  }));
  return { ...content, mentionedUserId: userId };
}

export function buildStaffReply(ticket: Ticket, replyText: string): NotificationContent {
  return buildNotification('ticketReplied', 'resident', ticket, (kind) => ({
    zh: { title: `物业回复了您的${kind.zh}`, body: replyText },
    en: { title: `Staff replied to your ${kind.en}`, body: replyText },
  }));
}

export function buildResidentReply(ticket: Ticket): NotificationContent {
  return buildNotification('ticketReplied', 'staff', ticket, (kind) => ({
    zh: { title: `${kind.zh}有新留言`, body: '住户补充了内容，请查看。' },
    en: { title: `New reply to a ${kind.en}`, body: 'The resident added a message.' },
  }));
}

export function buildStaffAction(ticket: Ticket, action: TicketAction): NotificationContent {
  return buildNotification('ticketStatusChanged', 'resident', ticket, STAFF_ACTION_TEXTS[action]);
}

export function buildTicketWithdrawn(ticket: Ticket): NotificationContent {
  return buildNotification('ticketStatusChanged', 'staff', ticket, (kind) => ({
    zh: { title: `住户撤回了${kind.zh}`, body: '无需继续处理。' },
    en: { title: `A ${kind.en} was withdrawn`, body: 'It needs no more work.' },
  }));
}

export function buildTicketUnresolved(ticket: Ticket): NotificationContent {
  return buildNotification('ticketStatusChanged', 'staff', ticket, (kind) => ({
    zh: { title: `${kind.zh}需要重新处理`, body: '住户反馈问题还没有解决。' },
    en: { title: `A ${kind.en} was reopened`, body: 'The resident says it isn’t solved yet.' },
  }));
}
