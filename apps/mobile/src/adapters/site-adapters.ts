import type { SiteDependencies } from '../ports/site-dependencies';

export function createSiteAdapters(): SiteDependencies {
  return {};
}
