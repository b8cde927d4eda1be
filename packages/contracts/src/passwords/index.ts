import { z } from 'zod';
import { reportAs } from '../common';

export const DOOR_PASSWORD_LENGTH = 6;

export const doorPasswordSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((text) => text.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${DOOR_PASSWORD_LENGTH}}$`), reportAs('invalidVerificationCode'));

export const ownPasswordSchema = z.object({ password: z.string() });

/** `482917` becomes `482 917`. */
export function formatDoorPassword(password: string): string {
  return `${password.slice(0, 3)} ${password.slice(3)}`;
}
