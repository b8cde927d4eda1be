// Helpers for demo records that date from before the seed ran.
import type { NotificationContent } from '@homeward/contracts/notifications';
import type { ServerContext } from '@homeward/server/context';
import { attachPhotos, storePhoto } from '@homeward/server/features/photos/service';
import { subMinutes } from 'date-fns';
import sharp from 'sharp';
import { generateIdAt } from './records';

export async function createPastKey(
  context: ServerContext,
  ageHours: number,
): Promise<{ id: string; createdAt: Date }> {
  const createdAt = subMinutes(context.clock.now(), ageHours * 60);
  return { id: await generateIdAt(context, createdAt), createdAt };
}

/** Stores a drawing as an attached photo, and returns its ID. */
export async function insertDrawing(
  context: ServerContext,
  userId: string,
  svg: string,
): Promise<string> {
  const photoId = await storePhoto(
    context,
    userId,
    await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer(),
  );
  await attachPhotos(context, userId, [photoId]);
  return photoId;
}

/** Adds a notification to the users' lists without sending an email. */
export async function insertPastNotification(
  context: ServerContext,
  userIds: string[],
  content: NotificationContent,
  ageHours: number,
): Promise<void> {
  const { database } = context;
  const key = await createPastKey(context, ageHours);
  const recipients = userIds.map((userId) => ({
    notificationId: key.id,
    userId,
    isUnread: ageHours < 24,
  }));
  await database
    .insertInto('notifications')
    .values({ ...key, content })
    .execute();
  await database.insertInto('notificationRecipients').values(recipients).execute();
}
