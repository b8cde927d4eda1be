import { z } from 'zod';
import { createLineSchema, reportAs } from '../common';
import { dialableNumberSchema } from '../phones';

const MAX_NAME_LENGTH = 40;
const MAX_LINE_LENGTH = 100;

export const bankAccountUpdateSchema = z.object({
  accountName: createLineSchema(MAX_LINE_LENGTH),
  bankName: createLineSchema(MAX_LINE_LENGTH),
  accountNumber: z
    .string()
    .normalize('NFKC')
    .trim()
    .regex(/^\d([ -]?\d){7,31}$/, reportAs('invalidAccountNumber')),
});

export const compoundProfileSchema = z.object({
  name: createLineSchema(MAX_NAME_LENGTH),
  streetAddress: createLineSchema(MAX_LINE_LENGTH),
  /** An IANA name, such as `Asia/Shanghai`. */
  timeZone: createLineSchema(MAX_NAME_LENGTH),
  propertyPhoneNumber: dialableNumberSchema,
});

export const compoundSettingsSchema = compoundProfileSchema.extend({
  /** Null where residents pay at the office only. */
  bankAccount: bankAccountUpdateSchema.nullable(),
  requiresFace: z.boolean(),
  usesHealthCodes: z.boolean(),
});
export type CompoundSettings = z.infer<typeof compoundSettingsSchema>;

export const compoundSettingsDetailSchema = compoundSettingsSchema.extend({
  /** Only the operator can change them. */
  deviceSubnets: z.array(z.string()),
});
export type CompoundSettingsDetail = z.infer<typeof compoundSettingsDetailSchema>;

/** Whether each step of setting up a compound is complete. */
export const setupStatusSchema = z.object({
  roster: z.boolean(),
  doors: z.boolean(),
  defaultDoors: z.boolean(),
  map: z.boolean(),
  staff: z.boolean(),
  bankAccount: z.boolean(),
  gateUnits: z.boolean(),
});
export type SetupStatus = z.infer<typeof setupStatusSchema>;
