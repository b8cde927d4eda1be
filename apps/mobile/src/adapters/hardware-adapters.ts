import type { HardwareDependencies } from '../ports/hardware-dependencies';

export function createHardwareAdapters(): HardwareDependencies {
  return {};
}
