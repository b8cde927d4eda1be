import { randomUUID } from 'node:crypto';
import { deliverEmailsTo } from '@homeward/test/server/emails';
import { createUser } from '@homeward/test/server/factories';
import { connectApp } from '@homeward/test/server/realtime-client';
import { startTestServer } from '@homeward/test/server/test-server';
import { waitUntil } from '@homeward/test/wait-until';
import { runTransaction } from '../../database/transaction';
import { startJobRunners } from '../../jobs/job-runners';
import { listUnacknowledgedDeliveries } from './repository';
import { notifyUsers } from './service';
import { notificationsFeature } from '.';

const server = await startTestServer();

const content = {
  type: 'example',
  audience: 'resident',
  compoundId: randomUUID(),
  path: '/notices',
  text: {
    zh: { title: '停水通知', body: '周六停水' },
    en: { title: 'Water off', body: 'On Saturday' },
  },
};

it('reaches an open app over its WebSocket', async () => {
  const user = await createUser(server);
  const app = await connectApp(server, user);

  await notifyUsers(server.context, [user.userId], content);

  expect((await app.waitForEvent('notification')).notification).toMatchObject(content);
});

it("is emailed in the user's language when no app acknowledges it", async () => {
  const user = await createUser(server, { language: 'en' });
  await notifyUsers(server.context, [user.userId], content);

  expect(await deliverEmailsTo(server, user)).toMatchObject([{ subject: 'Homeward: Water off' }]);
});

it('is not emailed when an app acknowledges it', async () => {
  const user = await createUser(server);
  const app = await connectApp(server, user);
  await notifyUsers(server.context, [user.userId], content);
  const notificationId = (await app.waitForEvent('notification')).notification.id;

  app.sendMessage({ type: 'acknowledge', notificationId });
  await waitUntil(
    async () => (await listUnacknowledgedDeliveries(server.database, notificationId)).length === 0,
  );

  expect(await deliverEmailsTo(server, user)).toEqual([]);
});

it('is emailed once after an SMTP outage ends', async () => {
  const user = await createUser(server);
  await notifyUsers(server.context, [user.userId], content);
  server.emailSender.isAvailable = false;
  await deliverEmailsTo(server, user);

  server.emailSender.isAvailable = true;

  expect(await deliverEmailsTo(server, user)).toHaveLength(1);
});

it('is not emailed when its transaction rolls back', async () => {
  const user = await createUser(server);

  await runTransaction(server.context, async (transaction) => {
    await notifyUsers(transaction, [user.userId], content);
    throw new Error('Simulated failure');
  }).catch(() => {});

  expect(await deliverEmailsTo(server, user)).toEqual([]);
});

it('is emailed while every bulk worker is busy, if it is urgent', async () => {
  server.clock.setTime(new Date(Date.now() - 60_000));
  const guard = await createUser(server, { email: 'guard@mail.example' });
  const residents = await Promise.all(Array.from({ length: 8 }, () => createUser(server)));
  const recipients = [];
  let finishSends;
  const stalledSend = new Promise((resolve) => (finishSends = resolve));
  const emailSender = {
    sendEmail({ to }) {
      recipients.push(to);
      return stalledSend;
    },
  };
  const runners = startJobRunners({ ...server.context, emailSender }, notificationsFeature.jobs);
  server.addCleanup(runners.stop);
  server.addCleanup(() => finishSends('accepted'));
  await notifyUsers(
    server.context,
    residents.map((resident) => resident.userId),
    content,
  );
  await waitUntil(() => recipients.length === 5);

  await notifyUsers(server.context, [guard.userId], content, 'urgent');

  expect(await waitUntil(() => recipients[5])).toBe('guard@mail.example');
});
