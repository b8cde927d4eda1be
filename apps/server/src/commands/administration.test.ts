import { createCompound, createUser } from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';
import { runCli } from '@homeward/test/server/cli';

const server = await startTestServer();
const { databaseUrl, publicUrl, serverSecret } = server.context.config;
const VARIABLES = {
  DATABASE_URL: databaseUrl,
  // The test's HTTP server, which is not an SMTP server.
  SMTP_URL: server.url.replace('http:', 'smtps:'),
  PUBLIC_URL: publicUrl,
  SERVER_SECRET: serverSecret,
  FILE_STORAGE_DIRECTORY: server.fileDirectory,
};

function runCreateCompound(name, adminPhoneNumber = '13700000001', subnets = '10.20.0.0/24') {
  const options = [
    `--name=${name}`,
    '--address=示例路1号',
    '--property-phone=0571-00000000',
    `--admin=${adminPhoneNumber}`,
    `--device-subnets=${subnets}`,
  ];
  return runCli(['create-compound', ...options], VARIABLES);
}

it('creates a compound with its admin, and prints its ID', async () => {
  const user = await createUser(server);

  const { stdout } = await runCreateCompound('云栖花园', user.phoneNumber);

  expect((await user.get('/bindings')).body.items).toMatchObject([
    { staffRoles: ['admin'], compound: { id: stdout.trim() } },
  ]);
});

it('refuses a second compound with the same name and address', async () => {
  const { compoundId } = await createCompound(server, { name: '重名小区' });

  expect(await runCreateCompound('重名小区')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(compoundId),
  });
});

it('names an invalid option and its value', async () => {
  const { stderr } = await runCreateCompound('云栖花园', '13700000001', '10.20.0.0');

  expect(stderr).toMatch(/--device-subnets.*'10\.20\.0\.0' is invalid/);
});

it('lists a compound with its replaced device subnets', async () => {
  const { compoundId } = await createCompound(server);

  await runCli(
    [
      'set-device-subnets',
      `--compound-id=${compoundId}`,
      '--device-subnets=10.1.0.0/24,10.2.0.0/24',
    ],
    VARIABLES,
  );

  const compounds = JSON.parse((await runCli(['list-compounds'], VARIABLES)).stdout);
  expect(compounds.at(-1)).toMatchObject({
    id: compoundId,
    deviceSubnets: ['10.1.0.0/24', '10.2.0.0/24'],
  });
});

it('gives the cause of a failed migration', async () => {
  const { stderr } = await runCli(['migrate-database'], {
    ...VARIABLES,
    DATABASE_URL: `${databaseUrl}_missing`,
  });

  expect(stderr).toMatch(/DATABASE_URL failed: .*_missing/);
});

describe('check-config with misconfigured services', () => {
  let result;

  beforeAll(async () => {
    result = await runCli(['check-config'], {
      ...VARIABLES,
      MEDIAMTX_API_URL: server.url,
      MEDIAMTX_HLS_URL: server.url.replace('//', '//viewer:hls-password@'),
    });
  });

  it('exits with code 1', () => {
    expect(result.exitCode).toBe(1);
  });

  it.each([
    /^ok +PostgreSQL/m,
    /^ok +File storage/m,
    /^FAILED +SMTP \(SMTP_URL\): \S/m,
    /^FAILED +MediaMTX \(MEDIAMTX_API_URL\): .* 404$/m,
    /^skipped +TURN/m,
  ])('reports %s', (expectedLine) => {
    expect(result.stdout).toMatch(expectedLine);
  });

  it('prints no password', () => {
    expect(result.stdout + result.stderr).not.toContain('hls-password');
  });
});
