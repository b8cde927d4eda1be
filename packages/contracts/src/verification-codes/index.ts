import { z } from 'zod';
import { reportAs } from '../common';

export const VERIFICATION_CODE_LENGTH = 6;
export const VERIFICATION_CODE_RESEND_DELAY_MS = 60_000;

export const verificationCodeSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(new RegExp(`^\\d{${VERIFICATION_CODE_LENGTH}}$`), reportAs('invalidVerificationCode'));
