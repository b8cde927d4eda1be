import { z } from 'zod';
import type { Context } from '../../context';
import { defineJob, type Job } from '../../jobs/job';
import { getCarrierAddress } from '../accounts/carrier-address';
import { buildNotificationEmail } from './messages';
import { getEmailSettings } from './preference-repository';
import {
  type Delivery,
  findUnsentEmail,
  listUnacknowledgedDeliveries,
  markEmailed,
} from './repository';
import { shouldSendEmail } from './rules';

/** Payloads hold IDs only, so the job queue stores no personal data. */
const deliverySchema = z.object({ notificationId: z.string(), userId: z.string() });

async function sendNotificationEmail(
  context: Context<'database' | 'clock' | 'config' | 'emailSender' | 'logger'>,
  delivery: Delivery,
): Promise<void> {
  const unsentEmail = await findUnsentEmail(context.database, delivery);
  if (!unsentEmail) return;

  const { content, email, phoneNumber, language } = unsentEmail;
  const settings = await getEmailSettings(context.database, delivery.userId);
  if (!shouldSendEmail(settings, content.type)) return;

  const message = buildNotificationEmail(
    { ...content, id: delivery.notificationId },
    language,
    context.config.publicUrl,
  );
  const to = email ?? getCarrierAddress(phoneNumber, context.config.smsGatewayDomain);
  const result = to && (await context.emailSender.sendEmail({ to, ...message }));

  if (result === 'accepted') await markEmailed(context.database, delivery, context.clock.now());
  else context.logger.warn(delivery, 'A notification email is undeliverable');
}

export const sendUrgentEmailJob = defineJob({
  name: 'sendUrgentEmail',
  lane: 'urgent',
  payloadSchema: deliverySchema,
  run: sendNotificationEmail,
});

const sendBulkEmailJob = defineJob({
  name: 'sendBulkEmail',
  lane: 'bulk',
  payloadSchema: deliverySchema,
  run: sendNotificationEmail,
});

/** Defines a job that adds one `sendJob` for each recipient whose app has not acknowledged. */
function defineDispatchJob(name: string, sendJob: Job<Delivery>): Job<{ notificationId: string }> {
  return defineJob({
    name,
    lane: sendJob.lane,
    payloadSchema: deliverySchema.pick({ notificationId: true }),
    async run(context, { notificationId }) {
      const deliveries = await listUnacknowledgedDeliveries(context.database, notificationId);
      await sendJob.enqueue(context, deliveries);
    },
  });
}

export const dispatchUrgentEmailsJob = defineDispatchJob(
  'dispatchUrgentEmails',
  sendUrgentEmailJob,
);
export const dispatchBulkEmailsJob = defineDispatchJob('dispatchBulkEmails', sendBulkEmailJob);

export const EMAIL_JOBS = [
  dispatchUrgentEmailsJob,
  dispatchBulkEmailsJob,
  sendUrgentEmailJob,
  sendBulkEmailJob,
];
