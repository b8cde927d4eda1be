export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface EmailSender {
  /** `recipientRejected` is permanent. A failure that a retry can fix rejects the promise. */
  sendEmail: (email: Email) => Promise<'accepted' | 'recipientRejected'>;
}
