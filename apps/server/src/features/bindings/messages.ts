import { formatCalendarDate, type Language } from '@homeward/contracts/common';
import { formatAddress } from '@homeward/contracts/compounds';
import type { NotificationContent } from '@homeward/contracts/notifications';
import type { ResidentBinding } from './repository';

type NotificationText = NotificationContent['text'];

function formatHome({ compoundName, address }: ResidentBinding, language: Language): string {
  const addressText = formatAddress(address, language);
  return language === 'zh' ? `${compoundName} ${addressText}` : `${addressText}, ${compoundName}`;
}

function buildNotification(
  type: string,
  binding: ResidentBinding,
  buildText: (home: Record<Language, string>) => NotificationText,
  target: Pick<NotificationContent, 'audience' | 'path'> = { audience: 'resident', path: '/' },
): NotificationContent {
  const text = buildText({ zh: formatHome(binding, 'zh'), en: formatHome(binding, 'en') });
  return { type, compoundId: binding.compoundId, ...target, text };
}

export function buildApplicationSubmitted(binding: ResidentBinding): NotificationContent {
  return buildNotification(
    'applicationSubmitted',
    binding,
    (home) => ({
      zh: { title: '有新的住户申请', body: `${home.zh} 的申请等待审核。` },
      en: {
        title: 'New application',
        body: `An application for ${home.en} is waiting for review.`,
      },
    }),
    { audience: 'staff', path: `/applications/${binding.id}` },
  );
}

export function buildBindingApproved(binding: ResidentBinding): NotificationContent {
  return buildNotification('bindingApproved', binding, (home) => ({
    zh: { title: '审核已通过', body: `您已绑定 ${home.zh}，现在可以用手机开门了。` },
    en: { title: 'You’re approved', body: `You can now open the doors of ${home.en}.` },
  }));
}

export function buildBindingRejected(
  binding: ResidentBinding,
  reason: string,
): NotificationContent {
  return buildNotification('bindingRejected', binding, (home) => ({
    zh: { title: '申请未通过', body: `${home.zh} 的申请未通过：${reason}` },
    en: { title: 'Application declined', body: `Your application for ${home.en}: ${reason}` },
  }));
}

export function buildTenantLinked(binding: ResidentBinding): NotificationContent {
  return buildNotification(
    'tenantLinked',
    binding,
    (home) => ({
      zh: { title: '您的房屋新增了租客', body: `物业已通过 ${home.zh} 的租客申请。` },
      en: {
        title: 'A tenant joined your home',
        body: `The property office approved a tenant for ${home.en}.`,
      },
    }),
    { audience: 'resident', path: `/household/${binding.id}` },
  );
}

export function buildMemberAdded(binding: ResidentBinding): NotificationContent {
  return buildNotification('memberAdded', binding, (home) => ({
    zh: { title: '业主已为您开通门禁', body: `您已加入 ${home.zh}，用本手机号登录归家即可开门。` },
    en: {
      title: 'You were added to a home',
      body: `Sign in to Homeward with your phone number to open the doors of ${home.en}.`,
    },
  }));
}

export function buildResidentAdded(binding: ResidentBinding): NotificationContent {
  return buildNotification('memberAdded', binding, (home) => ({
    zh: { title: '物业已为您开通门禁', body: `您已登记为 ${home.zh} 的住户。` },
    en: {
      title: 'The property office gave you access',
      body: `You are registered as a resident of ${home.en}.`,
    },
  }));
}

export function buildBindingSuspended(binding: ResidentBinding): NotificationContent {
  return buildNotification('bindingSuspended', binding, (home) => ({
    zh: { title: '门禁权限已暂停', body: `您在 ${home.zh} 的门禁权限已暂停，如有疑问请联系物业。` },
    en: {
      title: 'Your access is paused',
      body: `Your access to ${home.en} is paused. The property office can tell you more.`,
    },
  }));
}

export function buildBindingResumed(binding: ResidentBinding): NotificationContent {
  return buildNotification('bindingResumed', binding, (home) => ({
    zh: { title: '门禁权限已恢复', body: `您在 ${home.zh} 的门禁权限已恢复。` },
    en: { title: 'Your access is back', body: `You can open the doors of ${home.en} again.` },
  }));
}

export function buildBindingRemoved(binding: ResidentBinding): NotificationContent {
  return buildNotification('bindingRemoved', binding, (home) => ({
    zh: { title: '房屋绑定已解除', body: `您与 ${home.zh} 的绑定已解除，如有疑问请联系物业。` },
    en: {
      title: 'A home was removed',
      body: `${home.en} is no longer linked to your account. The property office can tell you more.`,
    },
  }));
}

export function buildTenancyEnding(binding: ResidentBinding, endDate: string): NotificationContent {
  return buildNotification('tenancyEnding', binding, (home) => ({
    zh: {
      title: '租期即将结束',
      body: `${home.zh} 的租客门禁将于 ${formatCalendarDate(endDate, 'zh')} 到期，续租请及时延长。`,
    },
    en: {
      title: 'A tenancy ends soon',
      body: `Tenant access to ${home.en} ends on ${formatCalendarDate(endDate, 'en')}. Renew it if the lease continues.`,
    },
  }));
}
