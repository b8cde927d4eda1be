import sharp from 'sharp';
import { PORTRAIT_SVG } from '../../dev/pictures/portrait';
import {
  getFaceEnrollment,
  reviewFacePhoto,
  submitFacePhoto,
} from '../../test/server/face-factories';
import {
  connectToFaceCompound,
  giveFaceConsent,
  selectFaceCompound,
  syncTerminalsNow,
} from '../support/faces';
import { test } from '../support/fixtures';
import { openGateUnit } from '../support/gate-unit';
import { saveScreenshot } from '../support/screenshots';

test('face enrollment', async ({ openPhone, backend }) => {
  const owner = await connectToFaceCompound(backend, 'owner');
  const admin = await connectToFaceCompound(backend, 'admin');
  const compound = { path: admin.compoundPath };
  const phone = await openPhone('owner', { path: '/settings/face-photos' });
  await phone.captureScreen('face-photos-set-up', 'faceEnrollments.linkHints.setUp');
  await phone.tapButton('faceEnrollments.title');
  await phone.captureScreen('face-entry-off', 'faceEnrollments.stages.off.title');
  await phone.tapButton('faceEnrollments.setUp');
  await phone.captureScreen('face-consent', 'faceEnrollments.consent.title');
  await giveFaceConsent(phone);
  await phone.captureScreen('face-entry-capture', 'faces.capture.guidance');
  await phone.tapButton('faces.capture.shutter');
  await phone.captureScreen('face-confirmation', 'faceEnrollments.confirmation');

  const refusal = { status: 400, json: { code: 'faceTooDark', message: '' } };
  await phone.page.route(/face-photo$/, (route) => route.fulfill(refusal), { times: 1 });
  await phone.tapButton('faceEnrollments.submit');
  await phone.captureScreen('face-advice', 'errors.faceTooDark');
  await phone.tapButton('faces.capture.retake');
  await phone.tapButton('faces.capture.shutter');
  await phone.tapButton('faceEnrollments.submit');
  await phone.captureScreen('face-entry-pending', 'faceEnrollments.stages.pending.title');

  await reviewFacePhoto(compound, admin, (await getFaceEnrollment(owner)).photos[0]);
  await syncTerminalsNow(backend);
  await phone.page.reload();
  await phone.captureScreen('face-entry-on', 'faceEnrollments.stages.enrolled.title');
  const rejection = { decision: 'reject', reason: 'unclear' };
  await reviewFacePhoto(compound, admin, await submitFacePhoto(owner), rejection);
  await phone.page.reload();
  await phone.captureScreen('face-entry-rejected', 'faceEnrollments.rejected');
});

test('face reviews, alerts and terminals', async ({ openPhone, backend }) => {
  backend.getDoor('正门').simulator.fixedSettings = { remoteCheckDoorEnabled: false };
  await syncTerminalsNow(backend);
  const phone = await openPhone('admin');
  await selectFaceCompound(phone);
  await phone.captureScreen('console-face-reviews', 'faceEnrollments.review.title');
  await phone.tapButton('faceEnrollments.review.title');
  await phone.captureScreen('face-reviews', '孟一舟');
  await phone.tapButton('孟一舟');
  await phone.captureScreen('face-review', 'approvals.photoViewNotice');
  await phone.tapButton('approvals.reject');
  await phone.captureScreen('face-review-rejection', 'faceEnrollments.review.rejectionTitle');
  await phone.tapButton('faceEnrollments.review.confirmRejection');
  await phone.captureScreen('face-reviews-empty', 'faceEnrollments.review.emptyTitle');

  await phone.openPath('/face-terminals');
  await phone.captureScreen('face-terminals', 'faceTerminals.advice.remoteCheckIgnored');
  await phone.openPath('/face-alerts');
  await phone.captureScreen('face-alerts', '冒充维修人员');
  await phone.tapButton('冒充维修人员');
  await phone.captureScreen('face-alert', 'faceAlerts.caution');
  await phone.tapButton('faceAlerts.statuses.dismissed');
  await phone.tapButton('faceAlerts.dismissal.confirm');
  await phone.captureScreen('face-alert-dismissed', 'faceAlerts.snapshotDeleted');
  await phone.tapButton('冒充维修人员');
  await phone.captureScreen('person-entry-photo', 'personLists.photoOnly.title');
});

test('a compound without face terminals', async ({ openPhone, backend, page, colorScheme }) => {
  const phone = await openPhone('guard', { path: '/face-terminals' });
  await phone.captureScreen('face-terminals-empty', 'faceTerminals.empty.title');
  await phone.openPath('/face-alerts');
  await phone.captureScreen('face-alerts-empty', 'faceAlerts.setting.adminOnly');
  await phone.openPath('/people/block');
  await phone.tapButton('photos.add');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton('photos.library');
  const buffer = await sharp(Buffer.from(PORTRAIT_SVG)).jpeg().toBuffer();
  await (await fileChooser).setFiles({ name: 'portrait.jpg', mimeType: 'image/jpeg', buffer });
  await phone.getText('personLists.photoOnly.message').scrollIntoViewIfNeeded();
  await phone.captureScreen('block-form-photo');

  const admin = await backend.connectAs('admin');
  await admin.put(`${admin.compoundPath}/snapshot-matching`, { matchesSnapshots: true });
  const isLandscape = colorScheme === 'dark';
  await page.setViewportSize(
    isLandscape ? { width: 1024, height: 600 } : { width: 600, height: 1024 },
  );
  await openGateUnit(page, backend);
  await saveScreenshot(page, 'gate-snapshot-notice');
});
