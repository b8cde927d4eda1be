import { z } from 'zod';
import { reportAs } from '../common';

const MAX_FLOOR_AREA_HUNDREDTHS = 10_000_000;
const FLOOR_AREA_PATTERN = /^((?:\d+|\d{1,3}(?:,\d{3})+)(?:\.\d+)?)(?:m2|sqm|平方米?|平米?)?$/i;

/** In hundredths of a square meter. */
export const floorAreaSchema = z
  .int(reportAs('invalidFloorArea'))
  .min(1, reportAs('invalidFloorArea'))
  .max(MAX_FLOOR_AREA_HUNDREDTHS, reportAs('invalidFloorArea'));

/** Parses `89.5` or `89.50㎡` to the nearest hundredth. Returns null for any other text. */
export function parseFloorArea(text: string): number | null {
  const [, decimal] = FLOOR_AREA_PATTERN.exec(text.normalize('NFKC').replace(/\s/g, '')) ?? [];
  if (!decimal) return null;
  const hundredths = Math.round(Number(`${decimal.replaceAll(',', '')}e2`));
  return floorAreaSchema.safeParse(hundredths).data ?? null;
}

/** Returns square meters, without the unit. */
export function formatFloorArea(floorAreaHundredths: number): string {
  return String(floorAreaHundredths / 100);
}
