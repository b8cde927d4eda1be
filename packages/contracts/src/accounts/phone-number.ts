import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';
import { reportAs } from '../common';

const MAX_PHONE_NUMBER_LENGTH = 40;

/** Returns the E.164 form of a mobile number, or null. The default country is China. */
export function normalizePhoneNumber(text: string): string | null {
  // Numbers pasted from a phone's contacts contain invisible direction marks.
  const visibleText = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  const phoneNumber = parsePhoneNumberFromString(visibleText, {
    defaultCountry: 'CN',
    extract: false,
  });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

export function formatPhoneNumber(e164Number: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164Number);
  if (!phoneNumber) return e164Number;
  return phoneNumber.countryCallingCode === '86'
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}

export const phoneNumberSchema = z
  .string(reportAs('invalidPhoneNumber'))
  .max(MAX_PHONE_NUMBER_LENGTH, reportAs('invalidPhoneNumber'))
  .transform(normalizePhoneNumber)
  .pipe(z.string(reportAs('invalidPhoneNumber')));
