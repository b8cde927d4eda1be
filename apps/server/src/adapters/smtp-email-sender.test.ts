import { once } from 'node:events';
import { connect } from 'node:net';
import { startSmtpInbox } from '@homeward/test/server/simulators';
import { createSmtpEmailSender } from './smtp-email-sender';

const email = { to: '13800138000@139.com', subject: '482917 是您的验证码', text: '五分钟内有效' };
let inbox;
let emailSender;

beforeEach(async () => {
  inbox = await startSmtpInbox();
  emailSender = createSmtpEmailSender({ smtpUrl: inbox.url, emailFrom: 'app@homeward.example' });
});
afterEach(() => inbox.stop());

it('delivers Chinese text over SMTP', async () => {
  await emailSender.sendEmail(email);

  expect(inbox.emails).toMatchObject([email]);
});

it('keeps a line break in the subject from adding a header', async () => {
  await emailSender.sendEmail({ ...email, subject: 'Hello\r\nBcc: other@homeward.example' });

  expect(inbox.emails).toMatchObject([
    { to: email.to, subject: 'Hello Bcc: other@homeward.example' },
  ]);
});

it('reports a permanently rejected recipient', async () => {
  expect(await emailSender.sendEmail({ ...email, to: 'user@mail.invalid' })).toBe(
    'recipientRejected',
  );
});

it('rejects when the relay is down', async () => {
  await inbox.stop();

  await expect(emailSender.sendEmail(email)).rejects.toThrow('ECONNREFUSED');
});

it('delivers after another client has reset its connection during a transaction', async () => {
  const { hostname, port } = new URL(inbox.url);
  const socket = connect(Number(port), hostname);
  await once(socket, 'data');
  socket.write('HELO client.example\r\n');
  await once(socket, 'data');
  socket.write('MAIL FROM:<app@homeward.example>\r\n');
  await once(socket, 'data');
  socket.resetAndDestroy();

  expect(await emailSender.sendEmail(email)).toBe('accepted');
});
