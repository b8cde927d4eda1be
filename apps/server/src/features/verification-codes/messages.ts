import type { Localized } from '@homeward/contracts/common';
import type { Email } from '../../ports/email-sender';

export type CodePurpose = 'signIn' | 'emailVerification';

const CODE_NAMES: Record<CodePurpose, Localized> = {
  signIn: { zh: '登录验证码', en: 'sign-in code' },
  emailVerification: { zh: '邮箱验证码', en: 'email verification code' },
};

/** The subject starts with the code, because a carrier's SMS notice often shows nothing else. */
export function buildCodeEmail(
  purpose: CodePurpose,
  code: string,
  lifetimeMinutes: number,
): Localized<Omit<Email, 'to'>> {
  const { zh, en } = CODE_NAMES[purpose];
  return {
    zh: {
      subject: `${code} 是您的归家${zh}`,
      text: `您的${zh}是 ${code}，${lifetimeMinutes} 分钟内有效。\n\n请勿告诉任何人，物业也不会向您索要验证码。如非本人操作，请忽略。`,
    },
    en: {
      subject: `${code} is your Homeward ${en}`,
      text: `Your ${en} is ${code}. It works for ${lifetimeMinutes} minutes.\n\nKeep it to yourself: the property office will never ask for it. If you didn't ask for a code, you can ignore this message.`,
    },
  };
}
