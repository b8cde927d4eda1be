import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';
import { buildingSchema } from '../compounds';

export const GATE_UNIT_PAGE_PATH = '/gate/';
export const PAIRING_CODE_LENGTH = 9;

export const gateUnitParamsSchema = z.object({ compoundId: idSchema, gateUnitId: idSchema });

export const gateUnitSchema = z.object({
  id: idSchema,
  doorName: z.string(),
  online: z.boolean(),
  lastSeenAt: timestampSchema,
});
export type GateUnit = z.input<typeof gateUnitSchema>;

export const pairingCodeSchema = z.object({
  gateUnitId: idSchema,
  pairingCode: z.string(),
  /** The address to open on the panel. */
  pageUrl: z.string(),
  expiresAt: timestampSchema,
});
export type PairingCode = z.input<typeof pairingCodeSchema>;

export const pairingRequestSchema = z.object({
  pairingCode: z.string().regex(new RegExp(`^\\d{${PAIRING_CODE_LENGTH}}$`)),
});

export const pairingResponseSchema = z.object({ gateUnitKey: z.string() });

/** What a gate unit shows. It names no resident. */
export const gateSiteSchema = z.object({
  compoundName: z.string(),
  timeZone: z.string(),
  propertyPhoneNumber: z.string(),
  doorName: z.string(),
  isDoorOnline: z.boolean(),
  /** While it is true, the gate unit shows a notice and sends snapshots. */
  matchesSnapshots: z.boolean(),
  /** The units that have this door by default, or all of them if none does. */
  buildings: z.array(buildingSchema),
  /** The characters other than digits that the compound's room numbers contain. */
  extraRoomCharacters: z.array(z.string()),
});
export type GateSite = z.input<typeof gateSiteSchema>;
