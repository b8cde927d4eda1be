import { matchSnapshot } from '@homeward/server/features/face-alerts/snapshot-service';
import { checkEnrollmentPhoto } from '@homeward/server/features/faces/recognition-service';
import { addFacePhoto, approveFacePhoto } from '@homeward/server/features/faces/service';
import { blockPerson } from '@homeward/server/features/person-lists/service';
import { storePhoto } from '@homeward/server/features/photos/service';
import { subMinutes } from 'date-fns';
import sharp from 'sharp';
import { type Appearance, drawFigure, drawPortrait, PORTRAIT_FIGURE } from '../pictures/portrait';
import { VISITOR_SVG } from '../pictures/visitor';
import type { Demo } from './demo';
import { addResident } from './people';

const BLOCKED_APPEARANCE = { shirtColor: '#B5533C', hairColor: '#3B3230', hasLongHair: false };

interface DemoFace {
  displayName: string;
  phoneNumber: string;
  address: string;
  stage: 'application' | 'pending' | 'approved';
  appearance: Appearance;
}

const DEMO_FACES: DemoFace[] = [
  {
    displayName: '江疏月',
    phoneNumber: '13800000023',
    address: '1-2-901',
    stage: 'application',
    appearance: { shirtColor: '#D9A441', hairColor: '#2E2A2B', hasLongHair: true },
  },
  {
    displayName: '顾清和',
    phoneNumber: '13800000024',
    address: '2-1-1101',
    stage: 'approved',
    appearance: { shirtColor: '#3F6FB5', hairColor: '#5A3E2E', hasLongHair: true },
  },
  {
    displayName: '孟一舟',
    phoneNumber: '13800000025',
    address: '3-1-502',
    stage: 'pending',
    appearance: { ...BLOCKED_APPEARANCE, hairColor: '#5A3E2E' },
  },
];

function renderJpeg(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).resize({ height: 480 }).jpeg().toBuffer();
}

async function seedResidentFace({ context, riverside }: Demo, face: DemoFace): Promise<void> {
  const { userId, bindingId } = await addResident(
    context,
    face,
    riverside.getRoom(face.address),
    face.stage === 'application'
      ? { status: 'pending', createdAt: subMinutes(new Date(), 30) }
      : {},
  );
  const photoId = await storePhoto(
    context,
    userId,
    await renderJpeg(drawPortrait(face.appearance)),
  );
  await checkEnrollmentPhoto(context, userId, photoId);
  await addFacePhoto(context, userId, { bindingId, photoId, consenter: 'self' });
  if (face.stage === 'approved') await approveFacePhoto(context, bindingId);
}

async function seedFaceAlert({ context, riverside, people }: Demo): Promise<void> {
  const admin = people.riversideAdmin;
  const portrait = await renderJpeg(drawPortrait(BLOCKED_APPEARANCE));
  await blockPerson(context, admin, {
    name: '冒充维修人员',
    note: '曾冒充燃气检修人员上门收费',
    photoId: await storePhoto(context, admin.userId, portrait),
  });

  const doorId = riverside.getDoorId('正门');
  const gateUnit = { id: doorId, doorId, compoundId: riverside.compoundId };
  const snapshotSvg = VISITOR_SVG.replace(PORTRAIT_FIGURE, drawFigure(BLOCKED_APPEARANCE));
  await matchSnapshot(context, gateUnit, await renderJpeg(snapshotSvg));
}

export async function seedFaces(demo: Demo): Promise<void> {
  for (const face of DEMO_FACES) await seedResidentFace(demo, face);
  await seedFaceAlert(demo);
}
