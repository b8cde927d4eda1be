import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { Config } from '../config';
import type { EmailSender } from '../ports/email-sender';

const SMTP_TIMEOUT_MS = 8_000;

const permanentRecipientErrorSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().min(500),
});

/** Opens one connection per email, so an urgent email never waits behind bulk email in a pool. */
export function createSmtpEmailSender(config: Pick<Config, 'smtpUrl' | 'emailFrom'>): EmailSender {
  const transport = createTransport({
    url: config.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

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
