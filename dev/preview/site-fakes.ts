import type { SiteDependencies } from '@homeward/mobile/src/ports/site-dependencies';

export function createSiteFakes(): SiteDependencies {
  return {};
}
