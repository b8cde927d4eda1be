export type RosterDependencies = object;
