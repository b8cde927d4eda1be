import { randomUUID } from 'node:crypto';
import { addFacePhoto } from '@homeward/server/features/faces/service';
import sharp from 'sharp';
import { PORTRAIT_SVG } from '../../dev/pictures/portrait';
import { test } from '../support/fixtures';

test('notifications and account settings', async ({ openPhone }) => {
  const phone = await openPhone('owner', { path: `/notifications/${randomUUID()}` });
  await phone.captureScreen('notification-link-not-found', 'common.notFound');
  await phone.openPath('/me');
  await phone.tapButton('notifications.title');
  await phone.captureScreen('notifications', 'notifications.readAll');
  await phone.tapButton('common.back');
  await phone.tapButton('notifications.preferences.title');
  await phone.captureScreen('notification-preferences', 'notifications.preferences.section');
  await phone.tapButton('common.back');
  await phone.tapButton('faces.photo');
  await phone.captureScreen('face-photos-empty', 'faces.empty.title');
  await phone.tapButton('common.back');
  await phone.tapButton('accountDeletion.title');
  await phone.captureScreen('delete-account', 'accountDeletion.introTitle');
  await phone.tapButton('accountDeletion.title');
  await phone.captureScreen('delete-account-confirm', 'accountDeletion.confirmTitle');
  await phone.tapButton('accountDeletion.confirm');
  await phone.captureScreen('delete-account-done', 'accountDeletion.done');
});

test('face photos', async ({ openPhone, backend }) => {
  const owner = await backend.connectAs('owner');
  const upload = await owner.uploadFile(
    '/photos',
    await sharp(Buffer.from(PORTRAIT_SVG)).jpeg().toBuffer(),
  );
  const account = (await owner.get('/account')).body;
  await addFacePhoto(backend.context, account.id, {
    bindingId: owner.bindingId,
    photoId: upload.body.id,
    consenter: 'self',
  });

  const phone = await openPhone('owner', { path: '/settings/face-photos' });
  await phone.captureScreen('face-photos', 'faces.withdrawal.action');
});
