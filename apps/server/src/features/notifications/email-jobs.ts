import { z } from 'zod';
import type { Context } from '../../context';
import { defineJob } from '../../jobs/job';
import { getCarrierAddress } from '../accounts/carrier-address';
import { buildNotificationEmail } from './messages';
import {
  type Delivery,
  findUnsentEmail,
  listUnacknowledgedDeliveries,
  markEmailed,
} from './repository';

/** Payloads hold IDs only, so the job queue stores no personal data. */
const deliverySchema = z.object({ notificationId: z.string(), userId: z.string() });

async function sendNotificationEmail(
  context: Context<'database' | 'clock' | 'config' | 'emailSender' | 'logger'>,
  delivery: Delivery,
): Promise<void> {
  const unsentEmail = await findUnsentEmail(context.database, delivery);
  if (!unsentEmail) return;

  const { content, email, phoneNumber, language } = unsentEmail;
  const to = email ?? getCarrierAddress(phoneNumber, context.config.smsGatewayDomain);
  const result =
    to &&
    (await context.emailSender.sendEmail({ to, ...buildNotificationEmail(content, language) }));

  if (result === 'accepted') await markEmailed(context.database, delivery, context.clock.now());
  else context.logger.warn(delivery, 'A notification email is undeliverable');
}

export const sendUrgentEmailJob = defineJob({
  name: 'sendUrgentEmail',
  lane: 'urgent',
  payloadSchema: deliverySchema,
  run: sendNotificationEmail,
});

export const sendBulkEmailJob = defineJob({
  name: 'sendBulkEmail',
  lane: 'bulk',
  payloadSchema: deliverySchema,
  run: sendNotificationEmail,
});

export const dispatchFallbackEmailsJob = defineJob({
  name: 'dispatchFallbackEmails',
  lane: 'bulk',
  payloadSchema: deliverySchema.pick({ notificationId: true }),
  async run(context, { notificationId }) {
    const deliveries = await listUnacknowledgedDeliveries(context.database, notificationId);
    await sendBulkEmailJob.enqueue(context, deliveries);
  },
});
