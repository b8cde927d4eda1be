import type { GateVerdict, publicDenialReasonSchema } from '@homeward/contracts/access';
import type { Localized } from '@homeward/contracts/common';
import { mdiAlertOutline, mdiCheckBold, mdiCloseThick, mdiLoading } from '@mdi/js';
import type { z } from 'zod';
import { MESSAGES } from '../messages';
import type { Status } from '../ui/status-overlay';

const USE_ANOTHER_METHOD = { zh: '请使用其他方式开门', en: 'Please use another way in' };

const DENIAL_MESSAGES: Record<z.infer<typeof publicDenialReasonSchema>, Localized> = {
  unknownCredential: {
    zh: '二维码、密码或卡片无效，请重试',
    en: 'That code, password or card isn’t valid. Please try again.',
  },
  doorNotGranted: MESSAGES.askGuard,
  doorOffline: MESSAGES.doorOffline,
  passRevoked: MESSAGES.askGuard,
  passNotStarted: { zh: '通行证还未到生效时间', en: 'This pass hasn’t started yet' },
  passExpired: { zh: '通行证已过期', en: 'This pass has expired' },
  passLimitReached: { zh: '通行证次数已用完', en: 'This pass is used up' },
  passwordSuspended: {
    zh: '密码错误次数过多，请改用二维码或刷卡',
    en: 'Too many wrong passwords. Use a QR code or a card.',
  },
  healthCodeRed: { zh: '健康码未通过', en: 'The health code wasn’t accepted' },
  healthCodeUnconfirmed: USE_ANOTHER_METHOD,
  cardNotVerified: {
    zh: '这张卡还在等待物业核验',
    en: 'This card is still waiting to be verified',
  },
  methodDisabled: USE_ANOTHER_METHOD,
};

export const CHECKING_STATUS: Status = {
  tone: 'progress',
  icon: mdiLoading,
  title: { zh: '正在验证', en: 'Checking' },
};

const COMMAND_STATUSES = {
  ok: {
    tone: 'success',
    icon: mdiCheckBold,
    title: { zh: '门已开，请进', en: 'The door is open' },
  },
  failed: {
    tone: 'warning',
    icon: mdiAlertOutline,
    title: { zh: '门没有打开', en: 'The door didn’t open' },
    message: MESSAGES.askGuard,
  },
  timeout: {
    tone: 'warning',
    icon: mdiAlertOutline,
    title: { zh: '未能确认', en: 'Not confirmed' },
    message: {
      zh: '请推门试试，仍未打开请联系门卫',
      en: 'Try the door. If it’s still locked, ask a guard.',
    },
  },
} satisfies Record<string, Status>;

export function getVerdictStatus(verdict: GateVerdict): Status {
  if (verdict.result !== 'denied') return COMMAND_STATUSES[verdict.result];
  return {
    tone: 'failure',
    icon: mdiCloseThick,
    title: { zh: '无法通行', en: 'No entry' },
    message: DENIAL_MESSAGES[verdict.denialReason],
  };
}
