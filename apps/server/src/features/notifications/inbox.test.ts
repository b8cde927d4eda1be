import { randomUUID } from 'node:crypto';
import { deliverEmailsTo, resolveAppLink } from '@homeward/test/server/emails';
import { createCompound, createStaff, createUser } from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';
import { insertMutedCategory } from './preference-repository';
import { notifyUsers } from './service';

const server = await startTestServer();

let user;

beforeEach(async () => {
  user = await createUser(server);
});

function notifyUser({ userId }, overrides = {}) {
  const text = { title: '标题', body: '正文' };
  return notifyUsers(server.context, [userId], {
    type: 'noticePublished',
    audience: 'resident',
    compoundId: randomUUID(),
    path: '/notices',
    text: { zh: text, en: text },
    ...overrides,
  });
}

function setEmailEnabled(client, category, isEmailEnabled) {
  return client.put(`/notification-preferences/${category}`, { isEmailEnabled });
}

describe('the list', () => {
  it('marks only the notifications about an opened subject as read', async () => {
    await notifyUser(user, { path: '/first' });
    await notifyUser(user, { path: '/second' });

    await user.post('/notifications/read', { path: '/first' });

    expect((await user.get('/notifications')).body.items).toMatchObject([
      { path: '/second', isUnread: true },
      { path: '/first', isUnread: false },
    ]);
  });

  it('counts only what arrived after all were marked as read', async () => {
    await notifyUser(user);
    await user.post('/notifications/read', {});

    await notifyUser(user);

    expect((await user.get('/notifications/unread-count')).body).toEqual({ count: 1 });
  });
});

describe('an emailed link', () => {
  async function receiveLinkPath() {
    const [email] = await deliverEmailsTo(server, user);
    return resolveAppLink(server.url, email);
  }

  it('leads to the compound, audience and subject', async () => {
    const target = { compoundId: randomUUID(), audience: 'staff', path: '/console' };
    await notifyUser(user, target);

    expect((await user.get(await receiveLinkPath())).body).toMatchObject(target);
  });

  it('shows nothing to another user', async () => {
    const otherUser = await createUser(server);
    await notifyUser(user);

    expect((await otherUser.get(await receiveLinkPath())).status).toBe(404);
  });
});

describe('preferences', () => {
  it.each([
    ['noticePublished', 0],
    ['ticketReplied', 1],
    ['unknownType', 1],
  ])('with notices off, emails the type %s %i times', async (type, expectedCount) => {
    await setEmailEnabled(user, 'notices', false);

    await notifyUser(user, { type });

    expect(await deliverEmailsTo(server, user)).toHaveLength(expectedCount);
  });

  it('emails a category that is turned on again', async () => {
    await setEmailEnabled(user, 'notices', false);
    await setEmailEnabled(user, 'notices', true);

    await notifyUser(user);

    expect(await deliverEmailsTo(server, user)).toHaveLength(1);
  });

  it.each(['alarms', 'care'])('forbids staff to turn off %s', async (category) => {
    const guard = await createStaff(await createCompound(server), 'guard');

    expect((await setEmailEnabled(guard, category, false)).status).toBe(403);
  });

  it('emails alarms to staff who turned them off before they became staff', async () => {
    const guard = await createStaff(await createCompound(server), 'guard');
    await insertMutedCategory(server.database, { userId: guard.userId, category: 'alarms' });

    await notifyUser(guard, { type: 'alarmRaised' });

    expect(await deliverEmailsTo(server, guard)).toHaveLength(1);
  });
});
