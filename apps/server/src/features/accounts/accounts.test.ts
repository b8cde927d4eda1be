import { createUser } from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';

const server = await startTestServer();

async function requestEmailCode(user, email) {
  await user.post('/account/email-codes', { email });
  return server.emailSender.getLatestCode(email);
}

it('stores a trimmed display name', async () => {
  const user = await createUser(server);

  const response = await user.patch('/account', { displayName: ' 王芳 ' });

  expect(response.body.displayName).toBe('王芳');
});

it('ignores an email address in a profile update', async () => {
  const user = await createUser(server);

  const response = await user.patch('/account', { language: 'en', email: 'a@mail.example' });

  expect(response.body).toMatchObject({ language: 'en', email: null });
});

it('sets the email address when its code is confirmed', async () => {
  const user = await createUser(server);
  const verificationCode = await requestEmailCode(user, 'first@mail.example');

  const response = await user.put('/account/email', {
    email: 'first@mail.example',
    verificationCode,
  });

  expect(response.body.email).toBe('first@mail.example');
});

it('refuses a code that was sent to another address', async () => {
  const user = await createUser(server);
  const verificationCode = await requestEmailCode(user, 'own@mail.example');

  const response = await user.put('/account/email', {
    email: 'other@mail.example',
    verificationCode,
  });

  expect(response.body.code).toBe('verificationCodeInvalid');
});

it('removes the email address', async () => {
  const user = await createUser(server, { email: 'old@mail.example' });

  expect((await user.delete('/account/email')).body.email).toBeNull();
});
