import { formatPhoneNumber } from '@homeward/contracts/accounts';
import { formatAddress } from '@homeward/contracts/compounds';
import type { NotificationContent } from '@homeward/contracts/notifications';
import type { WelfareCheckRow } from './welfare-check-repository';

/** Each path names the binding, so that `eraseCareNotifications` can find its notifications. */
export function getCarePaths(bindingId: string): Record<'staff' | 'contact', string> {
  return {
    staff: `/special-care?member=${bindingId}`,
    contact: `/emergency-contacts?member=${bindingId}`,
  };
}

function getResidentName({ displayName, phoneNumber }: WelfareCheckRow): string {
  return displayName ?? formatPhoneNumber(phoneNumber);
}

export function buildCareRequested(compoundId: string): NotificationContent {
  return {
    type: 'careRequested',
    audience: 'resident',
    compoundId,
    path: '/care',
    text: {
      zh: { title: '物业想为您开通特别关爱', body: '您同意后才会开通，请查看详情。' },
      en: {
        title: 'You’re offered special care',
        body: 'It starts only if you agree. Take a look.',
      },
    },
  };
}

export function buildWelfareCheckCreated(check: WelfareCheckRow): NotificationContent {
  const name = getResidentName(check);
  return {
    type: 'welfareCheckCreated',
    audience: 'staff',
    compoundId: check.compoundId,
    path: getCarePaths(check.bindingId).staff,
    text: {
      zh: {
        title: '请探访关爱住户',
        body: `${name}（${formatAddress(check.address, 'zh')}）长时间没有报平安，也没有开门记录。`,
      },
      en: {
        title: 'Welfare check needed',
        body: `${name} (${formatAddress(check.address, 'en')}) hasn’t checked in or opened a door.`,
      },
    },
  };
}

function buildContactNotification(
  check: WelfareCheckRow,
  type: string,
  text: NotificationContent['text'],
): NotificationContent {
  const path = getCarePaths(check.bindingId).contact;
  return { type, text, path, audience: 'resident', compoundId: check.compoundId };
}

export function buildCheckInMissed(check: WelfareCheckRow): NotificationContent {
  const name = getResidentName(check);
  return buildContactNotification(check, 'checkInMissed', {
    zh: { title: `${name}还没有报平安`, body: '已请物业探访，也请您打个电话问问。' },
    en: {
      title: `${name} hasn’t checked in`,
      body: 'We’ve asked the property office to visit. Please call them too.',
    },
  });
}

export function buildLateCheckIn(check: WelfareCheckRow): NotificationContent {
  const name = getResidentName(check);
  return buildContactNotification(check, 'lateCheckIn', {
    zh: { title: `${name}已报平安`, body: '刚刚在归家上报了平安。' },
    en: { title: `${name} has checked in`, body: 'They just told us that they’re fine.' },
  });
}
