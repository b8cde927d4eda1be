export type HardwareDependencies = object;
