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

/** Follows an email's link, and returns the path that it opens in the app. */
export async function resolveAppLink(serverUrl: string, email: { text: string }) {
  const { pathname } = new URL(email.text.match(/http\S+/)[0]);
  const response = await fetch(serverUrl + pathname, { redirect: 'manual' });
  return response.headers.get('location').replace('homeward:/', '');
}
