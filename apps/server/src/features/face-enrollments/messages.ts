import type { FaceDecision } from '@homeward/contracts/face-enrollments';
import type { NotificationContent } from '@homeward/contracts/notifications';
import type { ResidentBinding } from '../bindings/repository';

const DECISION_TEXTS: Record<FaceDecision['decision'], NotificationContent['text']> = {
  approve: {
    zh: { title: '人脸照片已通过审核', body: '照片同步到门禁后，就可以刷脸开门了。' },
    en: {
      title: 'Your face photo is approved',
      body: 'Face entry works as soon as the photo reaches your doors.',
    },
  },
  reject: {
    zh: { title: '人脸照片未通过审核', body: '这张照片已删除，请查看原因后重新提交。' },
    en: {
      title: 'Your face photo was declined',
      body: 'The photo has been deleted. See the reason, then send another.',
    },
  },
};

export function buildFacePhotoSubmitted(compoundId: string): NotificationContent {
  return {
    type: 'facePhotoSubmitted',
    audience: 'staff',
    compoundId,
    path: '/face-reviews',
    text: {
      zh: { title: '有新的人脸照片', body: '一位住户提交了人脸照片，等待审核。' },
      en: { title: 'New face photo', body: 'A resident’s face photo is waiting for review.' },
    },
  };
}

export function buildFacePhotoReviewed(
  { id, compoundId }: ResidentBinding,
  { decision }: FaceDecision,
): NotificationContent {
  return {
    type: 'facePhotoReviewed',
    audience: 'resident',
    compoundId,
    path: `/face-entry/${id}`,
    text: DECISION_TEXTS[decision],
  };
}
