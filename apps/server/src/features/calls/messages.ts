import type { NotificationContent } from '@homeward/contracts/notifications';
import type { Call } from './repository';

type Audience = NotificationContent['audience'];

const HISTORY_PATHS: Record<Audience, string> = { resident: '/calls', staff: '/staff-calls' };

/** Unique to the call, so that its notifications can be retracted. */
export function getRingingPath(callId: string, audience: Audience): string {
  return `${HISTORY_PATHS[audience]}?callId=${callId}`;
}

export function buildIncomingCall(
  { id, compoundId, doorName }: Call,
  audience: Audience,
): NotificationContent {
  return {
    type: 'incomingCall',
    audience,
    compoundId,
    path: getRingingPath(id, audience),
    text: {
      zh: { title: `${doorName}有人呼叫`, body: '请马上打开归家接听。' },
      en: { title: `Someone is calling from ${doorName}`, body: 'Open Homeward now to answer.' },
    },
  };
}

export function buildMissedCall({ compoundId, doorName }: Call): NotificationContent {
  return {
    type: 'missedCall',
    audience: 'resident',
    compoundId,
    path: HISTORY_PATHS.resident,
    text: {
      zh: { title: '未接来电', body: `刚才有人在${doorName}呼叫您。` },
      en: { title: 'Missed call', body: `Someone called you from ${doorName}.` },
    },
  };
}
