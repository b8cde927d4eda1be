import { formatPhoneNumber } from '@homeward/contracts/accounts';
import { ALARM_TITLES } from '@homeward/contracts/alarms';
import type { Language, Localized } from '@homeward/contracts/common';
import { formatAddress, formatBuildingName } from '@homeward/contracts/compounds';
import type { NotificationContent } from '@homeward/contracts/notifications';
import type { NewNotification } from '../notifications/service';
import type { AlarmRow } from './repository';

type Audience = NotificationContent['audience'];

const STAFF_LABELS: Localized = { zh: '物业员工', en: 'Staff member' };
const OUTSIDE_LABELS: Localized = { zh: '定位在小区外', en: 'Outside the compound' };
const CARE_LABELS: Localized = { zh: '特别关爱住户', en: 'Special care' };

export function getAlarmPath({ id }: { id: string }): string {
  return `/alarms/${id}`;
}

function describeOrigin({ address }: AlarmRow, language: Language): string {
  return address ? formatAddress(address, language) : STAFF_LABELS[language];
}

function describePosition(alarm: AlarmRow, language: Language): string | null {
  if (alarm.insideFence === false) return OUTSIDE_LABELS[language];
  if (!alarm.insideFence || !alarm.buildingName || !alarm.buildingCoordinates) return null;
  const building = formatBuildingName(alarm.buildingName, language);
  return language === 'zh' ? `定位在${building}附近` : `Near ${building}`;
}

/** The title holds the address, because an SMS notice often shows only an email's subject. */
function describeAlarm(
  alarm: AlarmRow,
  language: Language,
  titlePrefix = '',
): NotificationContent['text'][Language] {
  const details = [
    alarm.senderName,
    alarm.senderPhoneNumber && formatPhoneNumber(alarm.senderPhoneNumber),
    describePosition(alarm, language),
    alarm.careNote && CARE_LABELS[language],
  ];
  return {
    title: `${titlePrefix}${ALARM_TITLES[alarm.type][language]} · ${describeOrigin(alarm, language)}`,
    body: details.filter(Boolean).join(' · '),
  };
}

/** `audience` defaults to that of the sender's binding. */
function buildContent(
  alarm: AlarmRow,
  type: string,
  text: NotificationContent['text'],
  audience: Audience = alarm.address ? 'resident' : 'staff',
): NotificationContent {
  return { type, text, audience, compoundId: alarm.compoundId, path: getAlarmPath(alarm) };
}

export function buildAlarmRaised(alarm: AlarmRow, audience: Audience): NotificationContent {
  const text = { zh: describeAlarm(alarm, 'zh'), en: describeAlarm(alarm, 'en') };
  return buildContent(alarm, 'alarmRaised', text, audience);
}

export function buildAlarmEscalated(alarm: AlarmRow): NotificationContent {
  const text = {
    zh: describeAlarm(alarm, 'zh', '无人接警：'),
    en: describeAlarm(alarm, 'en', 'Unanswered: '),
  };
  return buildContent(alarm, 'alarmEscalated', text, 'staff');
}

export function buildMistakeReported(alarm: AlarmRow, audience: Audience): NotificationContent {
  const text = {
    zh: { title: '报警人表示按错了', body: `${describeOrigin(alarm, 'zh')}，仍需物业核实后结束。` },
    en: {
      title: 'Alarm reported as a mistake',
      body: `${describeOrigin(alarm, 'en')}. Staff still need to check and close it.`,
    },
  };
  return buildContent(alarm, 'alarmMistakeReported', text, audience);
}

export function buildCallPrompt(alarm: AlarmRow): NotificationContent {
  return buildContent(alarm, 'alarmUnanswered', {
    zh: { title: '还没有人接警，请直接打电话', body: '请联系物业，或拨打 110、119、120。' },
    en: {
      title: 'No one has answered the alarm',
      body: 'Call the property office, or 110, 119 or 120.',
    },
  });
}

export function buildAlarmAccepted(alarm: AlarmRow): NewNotification {
  const { acceptedByName, acceptedByUserId } = alarm;
  const content = buildContent(alarm, 'alarmAccepted', {
    zh: { title: '物业已接警', body: `${acceptedByName ?? STAFF_LABELS.zh}正在处理。` },
    en: { title: 'Alarm accepted', body: `${acceptedByName ?? STAFF_LABELS.en} is responding.` },
  });
  return { ...content, mentionedUserId: acceptedByUserId ?? undefined };
}

export function buildAlarmClosed(alarm: AlarmRow): NotificationContent {
  return buildContent(alarm, 'alarmClosed', {
    zh: { title: '报警已结束', body: '如果仍需要帮助，请再次报警或打电话。' },
    en: { title: 'Staff closed the alarm', body: 'If help is still needed, send another or call.' },
  });
}
