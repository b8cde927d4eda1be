import type { Door } from '@homeward/contracts/doors';
import { addHours } from 'date-fns/addHours';
import { startOfMinute } from 'date-fns/startOfMinute';

/** One visit takes two entries, a gate and the building's door. Each preset leaves spare ones. */
const PRESETS = {
  guest: { durationHours: 8, maxUseCount: 4 },
  delivery: { durationHours: 2, maxUseCount: 3 },
  service: { durationHours: 10, maxUseCount: 6 },
  overnight: { durationHours: 48, maxUseCount: 10 },
};

export type PresetName = keyof typeof PRESETS;
export const PRESET_NAMES: PresetName[] = ['guest', 'delivery', 'service', 'overnight'];

export function getPresetValues(
  presetName: PresetName,
  now: number,
): { startsAt: string; endsAt: string; maxUseCount: number } {
  const { durationHours, maxUseCount } = PRESETS[presetName];
  const startsAt = startOfMinute(now);
  return {
    startsAt: startsAt.toISOString(),
    endsAt: addHours(startsAt, durationHours).toISOString(),
    maxUseCount,
  };
}

export function getDefaultDoorIds(doors: Door[]): string[] {
  return doors.filter((door) => door.kind !== 'vehicleGate').map((door) => door.id);
}
