import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runCli } from '@homeward/test/server/cli';
import { createOffice } from '@homeward/test/server/money-factories';
import { startTestServer } from '@homeward/test/server/test-server';

const server = await startTestServer();

async function runOnFile(commandArguments, fileText, variables = {}) {
  const filePath = path.join(server.fileDirectory, 'input.csv');
  await writeFile(filePath, fileText);
  return runCli([...commandArguments, filePath], variables);
}

it('inspects a statement without any configuration', async () => {
  const { stdout } = await runOnFile(
    ['inspect-statement'],
    'Date,Amount\n2027-01-08,0.10\n2027-01-08,0.20',
  );

  expect(JSON.parse(stdout)).toMatchObject({
    creditCount: 2,
    creditTotalMinor: 30,
    credits: [{ amountMinor: 10 }, { amountMinor: 20 }],
  });
});

it('fails with the row, the column and the value of a problem', async () => {
  const result = await runOnFile(['inspect-statement'], 'Date,Amount\n2027-01-08,ten');

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Row 2, column "Amount", value "ten"'),
  });
});

it('imports bills on behalf of a staff member', async () => {
  const { compound, admin, getAsAdmin } = await createOffice(server);
  const { databaseUrl, smtpUrl, publicUrl, serverSecret } = server.context.config;

  await runOnFile(
    ['import-bills', '--apply', '--compound-id', compound.compoundId, '--staff', admin.phoneNumber],
    'Home,Item,Period,Amount,Due date\n6-2-1203,Water,2060-01,86.50,2060-01-31',
    {
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpUrl,
      PUBLIC_URL: publicUrl,
      SERVER_SECRET: serverSecret,
    },
  );

  expect((await getAsAdmin('/bills')).items).toMatchObject([{ item: 'Water', amountMinor: 8650 }]);
});
