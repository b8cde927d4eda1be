import type { ServerContext } from '@homeward/server/context';
import type { DemoCompound } from './compounds';
import type { DemoPeople } from './people';

/** The compounds and people on which each feature's seed builds. */
export interface Demo {
  context: ServerContext;
  laurel: DemoCompound;
  riverside: DemoCompound;
  people: DemoPeople;
}
