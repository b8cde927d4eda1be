import type { Clock } from '@homeward/server/ports/clock';
import type { Email, EmailSender } from '@homeward/server/ports/email-sender';
import { add, type Duration } from 'date-fns';

/** 10:00 on 2060-01-08 in Asia/Shanghai. It is in the future, so no job is due in real time. */
const START_TIME = '2060-01-08T02:00:00Z';

export class FakeClock implements Clock {
  private time = new Date(START_TIME);

  now() {
    return this.time;
  }

  advanceBy(duration: Duration) {
    this.time = add(this.time, duration);
  }

  setTime(time: string | Date = START_TIME) {
    this.time = new Date(time);
  }
}

export class FakeEmailSender implements EmailSender {
  isAvailable = true;
  private readonly emails: Email[] = [];

  async sendEmail(email: Email) {
    if (!this.isAvailable) throw new Error('Simulated SMTP outage');
    this.emails.push(email);
    return 'accepted' as const;
  }

  /** `recipient` is an email address or a national phone number. Returns the oldest first. */
  getEmailsTo(recipient: string) {
    return this.emails.filter((email) => email.to.startsWith(recipient));
  }

  getLatestCode(recipient: string) {
    return this.getEmailsTo(recipient).at(-1)?.subject.match(/\d{6}/)?.[0];
  }
}
