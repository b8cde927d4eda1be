import type { Email } from '@homeward/server/ports/email-sender';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback, LOOPBACK_HOST } from './listen';

const MAX_STORED_EMAIL_COUNT = 500;

export interface SmtpInbox {
  url: string;
  /** Newest first. */
  emails: (Email & { receivedAt: Date })[];
  stop: () => Promise<void>;
}

/** A local SMTP server that keeps its emails in memory. It rejects addresses under `.invalid`. */
export async function startSmtpInbox(): Promise<SmtpInbox> {
  const emails: SmtpInbox['emails'] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      callback(address.endsWith('.invalid') ? new Error(`No mailbox ${address}`) : null);
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = envelope.rcptTo.map((recipient) => recipient.address).join(', ');
        emails.unshift({ to, subject, text, receivedAt: new Date() });
        emails.splice(MAX_STORED_EMAIL_COUNT);
        callback();
      }, callback);
    },
  });

  // A client that resets its connection during a transaction emits an error event.
  smtpServer.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'ECONNRESET' && error.code !== 'EPIPE') throw error;
  });
  const port = await listenOnLoopback(smtpServer.server);
  return {
    url: `smtp://${LOOPBACK_HOST}:${port}`,
    emails,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
