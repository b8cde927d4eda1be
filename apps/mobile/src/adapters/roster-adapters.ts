import type { RosterDependencies } from '../ports/roster-dependencies';

export function createRosterAdapters(): RosterDependencies {
  return {};
}
