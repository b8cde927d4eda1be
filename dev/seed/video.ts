import { insertParticipants } from '@homeward/server/features/calls/participant-repository';
import { insertCall } from '@homeward/server/features/calls/repository';
import { addCamera } from '@homeward/server/features/cameras/service';
import { markPhotoAttached } from '@homeward/server/features/photos/repository';
import { storePhoto } from '@homeward/server/features/photos/service';
import { subMinutes } from 'date-fns';
import sharp from 'sharp';
import { VISITOR_SVG } from '../pictures/visitor';
import { LOOPBACK_HOST } from '../simulators/listen';
import type { Demo } from './demo';
import { generateIdAt } from './records';

const CAMERA_CLIP_NAMES = {
  南门: 'day',
  东门: 'close',
  地库入口: 'night',
  中心花园: 'day',
  会所: 'unplugged',
  六栋大堂: 'night',
  儿童乐园: 'close',
};

export async function seedCameras({ context, people }: Demo): Promise<void> {
  for (const [name, clipName] of Object.entries(CAMERA_CLIP_NAMES)) {
    await addCamera(context, people.admin, {
      name,
      streamUrl: `rtsp://${LOOPBACK_HOST}/${clipName}`,
    });
  }
}

export async function seedCalls({
  context,
  laurel,
  people: { owner, family },
}: Demo): Promise<void> {
  const snapshotPhotoId = await storePhoto(
    context,
    null,
    await sharp(Buffer.from(VISITOR_SVG)).jpeg().toBuffer(),
  );
  await markPhotoAttached(context.database, snapshotPhotoId);
  const calls = [
    { minutesAgo: 1500, doorId: laurel.getDoorId('6栋2单元门'), isDoorOpened: true },
    { minutesAgo: 130, doorId: laurel.getDoorId('南门'), snapshotPhotoId },
  ];

  for (const { minutesAgo, ...call } of calls) {
    const startedAt = subMinutes(context.clock.now(), minutesAgo);
    const id = await generateIdAt(context, startedAt);
    const { compoundId, residenceId } = owner;
    await insertCall(context.database, {
      ...call,
      id,
      compoundId,
      residenceId,
      gateUnitId: call.doorId,
      status: 'ended',
      startedAt,
      expiresAt: startedAt,
    });
    await insertParticipants(context.database, id, [owner, family]);
  }
}
