import { createTransport, type Transporter } from 'nodemailer';
import { z } from 'zod';
import type { Config } from '../config';
import type { EmailSender } from '../ports/email-sender';

const SMTP_TIMEOUT_MS = 8_000;

const permanentRecipientErrorSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().min(500),
});

function createSmtpTransport(smtpUrl: string): Transporter {
  return createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
}

/** Connects and authenticates, without sending an email. */
export async function checkSmtpConnection(smtpUrl: string): Promise<void> {
  await createSmtpTransport(smtpUrl).verify();
}

/** Opens one connection per email, so an urgent email never waits behind bulk email in a pool. */
export function createSmtpEmailSender(config: Pick<Config, 'smtpUrl' | 'emailFrom'>): EmailSender {
  const transport = createSmtpTransport(config.smtpUrl);

  return {
    async sendEmail(email) {
      try {
        await transport.sendMail({ from: config.emailFrom, ...email });
        return 'accepted';
      } catch (error) {
        if (permanentRecipientErrorSchema.safeParse(error).success) return 'recipientRejected';
        throw error;
      }
    },
  };
}
