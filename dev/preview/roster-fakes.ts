import type { RosterDependencies } from '@homeward/mobile/src/ports/roster-dependencies';

export function createRosterFakes(): RosterDependencies {
  return {};
}
