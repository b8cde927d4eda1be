import { z } from 'zod';

/** The message of a zod issue that a form shows. The app translates it. */
export const validationCodeSchema = z.enum([
  'required',
  'selectionRequired',
  'dateRequired',
  'tooLong',
  'invalidCharacters',
  'invalidPhoneNumber',
  'invalidEmail',
  'invalidVerificationCode',
  'invalidRoomNumber',
  'privacyConsentRequired',
  'faceConsentRequired',
  'facePhotoRequired',
  'invalidIdCardNumber',
  'invalidCardNumber',
  'doorRequired',
  'endBeforeStart',
  'passTooLong',
  'identifierRequired',
  'invalidStreamUrl',
  'tooManyPhotos',
  'timeInPast',
  'invalidCapacity',
  'invalidDialableNumber',
  'faceEntryConsentRequired',
  'invalidAmount',
  'amountTooLarge',
  'amountAboveDue',
  'invalidStock',
  'invalidFloorArea',
  'invalidAccountNumber',
  'invalidAddressName',
  'invalidIpAddress',
  'invalidPort',
  'invalidChannel',
  'invalidSerialNumber',
  'invalidPathTemplate',
  'passwordInPath',
  'fenceTooSmall',
  'fenceTooDetailed',
  'fenceCrossesItself',
  'invalidTileUrl',
  'invalidCoordinates',
]);
export type ValidationCode = z.infer<typeof validationCodeSchema>;

export function reportAs(code: ValidationCode): { error: ValidationCode } {
  return { error: code };
}
