export type SiteDependencies = object;
