import type { HardwareDependencies } from '@homeward/mobile/src/ports/hardware-dependencies';

export function createHardwareFakes(): HardwareDependencies {
  return {};
}
