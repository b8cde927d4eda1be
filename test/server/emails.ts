import type { TestServer } from './test-server';

/** Lets the acknowledgement timeout pass, runs the email jobs, and returns the user's emails. */
export async function deliverEmailsTo(
  server: TestServer,
  { phoneNumber }: { phoneNumber: string },
) {
  server.clock.advanceBy({ seconds: 5 });
  await server.runDueJobs();
  return server.emailSender.getEmailsTo(phoneNumber);
}
