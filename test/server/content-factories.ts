// Creates tickets, notices and posts through the API. Each function returns the response.
import { randomUUID } from 'node:crypto';
import type { TestCompound } from './factories';

export const NOTICE_CONTENT = {
  category: 'water',
  title: '停水通知',
  body: '周六上午停水。',
  isPinned: false,
  buildingIds: [],
};

export const EVENT_CONTENT = {
  kind: 'event',
  title: '羽毛球赛',
  body: '请自带球拍。',
  venue: '室内球馆',
  startsAt: '2060-01-10T02:00:00.000Z',
  endsAt: '2060-01-10T04:00:00.000Z',
  capacity: 10,
};

export function submitTicket(resident, overrides = {}) {
  return resident.post(`${resident.path}/tickets`, {
    requestId: randomUUID(),
    kind: 'repair',
    category: 'plumbing',
    text: '水管漏水',
    ...overrides,
  });
}

export function sendReply(user, ticketPath: string, overrides = {}) {
  return user.post(`${ticketPath}/replies`, {
    requestId: randomUUID(),
    text: '下午上门',
    ...overrides,
  });
}

export function publishNotice(compound: TestCompound, staff, overrides = {}) {
  return staff.post(`${compound.path}/notices`, {
    requestId: randomUUID(),
    ...NOTICE_CONTENT,
    ...overrides,
  });
}

/** Publishes an event, unless `overrides` give another kind. */
export function publishPost(compound: TestCompound, staff, overrides = {}) {
  return staff.post(`${compound.path}/posts`, {
    requestId: randomUUID(),
    content: { ...EVENT_CONTENT, ...overrides },
  });
}
