import { createApiClient } from '@homeward/test/server/api-client';
import { createUser, generatePhoneNumber } from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';
import { runConcurrently, runSequentially } from '@homeward/test/repetition';

const server = await startTestServer();
let phoneNumber;

beforeEach(() => {
  phoneNumber = generatePhoneNumber();
});

function requestCode(body = {}) {
  return server.anonymous.post('/sign-in-codes', { phoneNumber, ...body });
}

async function receiveCode() {
  await requestCode();
  return server.emailSender.getLatestCode(phoneNumber);
}

function submitCode(signInCode) {
  return server.anonymous.post('/sessions', { phoneNumber, signInCode });
}

function submitWrongCodes(attemptCount, correctCode) {
  return runConcurrently(attemptCount, () =>
    submitCode(correctCode === '000000' ? '000001' : '000000'),
  );
}

function requestCodesEachMinute(requestCount) {
  return runSequentially(requestCount, async () => {
    await requestCode();
    server.clock.advanceBy({ minutes: 1 });
  });
}

describe('requesting a code', () => {
  it("sends it to the carrier's mailbox, in the subject", async () => {
    await requestCode();

    expect(server.emailSender.getEmailsTo(phoneNumber)).toMatchObject([
      { to: `${phoneNumber}@139.com`, subject: expect.stringMatching(/^\d{6} /) },
    ]);
  });

  it('prefers the verified email address', async () => {
    const user = await createUser(server, { email: 'verified@mail.example' });

    await requestCode({ phoneNumber: user.phoneNumber });

    expect(server.emailSender.getEmailsTo('verified@mail.example')).toHaveLength(1);
  });

  it('uses the phone when channel is phone', async () => {
    const user = await createUser(server, { email: 'unused@mail.example' });

    await requestCode({ phoneNumber: user.phoneNumber, channel: 'phone' });

    expect(server.emailSender.getEmailsTo(user.phoneNumber)).toHaveLength(1);
  });

  it('ignores a typed destination', async () => {
    await requestCode({ email: 'typed@mail.example' });

    expect(server.emailSender.getEmailsTo('typed@mail.example')).toEqual([]);
  });

  it('responds the same for a known, an unknown and an unreachable number', async () => {
    const user = await createUser(server, { email: 'known@mail.example' });

    const responses = [
      await requestCode({ phoneNumber: user.phoneNumber }),
      await requestCode(),
      await requestCode({ phoneNumber: '+85251234567' }),
    ];

    expect(responses.map((response) => response.status)).toEqual([204, 204, 204]);
  });

  it.each([
    [59, 429],
    [60, 204],
  ])('answers a resend after %i s with %i', async (seconds, expectedStatus) => {
    await requestCode();
    server.clock.advanceBy({ seconds });

    expect((await requestCode()).status).toBe(expectedStatus);
  });

  it('refuses the eleventh code of a day', async () => {
    await requestCodesEachMinute(10);

    expect((await requestCode()).body.code).toBe('dailyCodeLimitReached');
  });

  it('refuses the 501st request of an hour from one IP address', async () => {
    const proxiedClient = createApiClient(server, undefined, { 'x-forwarded-for': '203.0.113.9' });
    await runSequentially(500, () => proxiedClient.post('/sign-in-codes', { phoneNumber }));

    const response = await proxiedClient.post('/sign-in-codes', {
      phoneNumber: generatePhoneNumber(),
    });

    expect(response.body.code).toBe('tooManyRequests');
  });

  it('reports an SMTP outage', async () => {
    server.emailSender.isAvailable = false;

    expect((await requestCode()).body.code).toBe('emailUnavailable');
  });

  it('allows an immediate retry after an SMTP outage', async () => {
    server.emailSender.isAvailable = false;
    await requestCode();
    server.emailSender.isAvailable = true;

    expect((await requestCode()).status).toBe(204);
  });
});

describe('submitting a code', () => {
  it('creates an account and a session', async () => {
    const response = await submitCode(await receiveCode());

    const account = await createApiClient(server, response.body.sessionToken).get('/account');
    expect(account.body).toMatchObject({ phoneNumber: `+86${phoneNumber}`, displayName: null });
  });

  it('accepts it once among concurrent requests', async () => {
    const code = await receiveCode();

    const responses = await runConcurrently(4, () => submitCode(code));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400, 400, 400]);
  });

  it.each([
    [299, 200],
    [300, 400],
  ])('answers after %i s with %i', async (seconds, expectedStatus) => {
    const code = await receiveCode();
    server.clock.advanceBy({ seconds });

    expect((await submitCode(code)).status).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('answers after %i wrong attempts with %i', async (attemptCount, expectedStatus) => {
    const code = await receiveCode();
    await submitWrongCodes(attemptCount, code);

    expect((await submitCode(code)).status).toBe(expectedStatus);
  });
});
