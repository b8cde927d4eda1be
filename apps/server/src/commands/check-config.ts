import { unescape } from 'node:querystring';
import { Command } from 'commander';
import { type Config, loadConfig } from '../config';
import type { ServiceCheck } from '../ports/service-check';
import { describeError } from './support/output';

/** A client library or a server can repeat a credential in its error message. */
function redactSecrets(message: string, config: Config): string {
  const { databaseUrl, smtpUrl, mediaMtx, s3, turn, serverSecret } = config;
  const passwords = [databaseUrl, smtpUrl, mediaMtx?.apiUrl, mediaMtx?.hlsUrl, s3?.bucketUrl]
    .map((url) => url?.match(/\/\/[^:]*:(.*)@/)?.[1] ?? '')
    .flatMap((password) => [password, unescape(password)]);

  let redactedMessage = message;
  for (const secret of [serverSecret, turn?.secret, s3?.secretAccessKey, ...passwords]) {
    if (secret) redactedMessage = redactedMessage.replaceAll(secret, '[redacted]');
  }
  return redactedMessage;
}

async function reportCheck({ name, runCheck }: ServiceCheck, config: Config): Promise<string> {
  if (!runCheck) return `skipped  ${name}: not configured`;
  try {
    await runCheck();
    return `ok       ${name}`;
  } catch (error) {
    process.exitCode = 1;
    return `FAILED   ${name}: ${redactSecrets(describeError(error), config)}`;
  }
}

export function createCheckConfigCommand(
  listServiceChecks: (config: Config) => ServiceCheck[],
): Command {
  return new Command('check-config')
    .description('Try each configured service, and report what is wrong. Sends no email.')
    .action(async () => {
      const config = loadConfig();
      const lines = await Promise.all(
        listServiceChecks(config).map((check) => reportCheck(check, config)),
      );
      console.log(lines.join('\n'));
    });
}
