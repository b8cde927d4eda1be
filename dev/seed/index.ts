import type { ServerContext } from '@homeward/server/context';
import { runTransaction } from '@homeward/server/database/transaction';
import { LAUREL_PLAN, RIVERSIDE_PLAN, seedCompound } from './compounds';
import { seedCredentials } from './credentials';
import type { Demo } from './demo';
import { seedOpenEvents } from './open-events';
import { seedPeople } from './people';
import { seedVisitorPasses } from './visitor-passes';

const FEATURE_SEEDS: ((demo: Demo) => Promise<void>)[] = [
  seedOpenEvents,
  seedCredentials,
  seedVisitorPasses,
];

/** Adds the demo data to a database that has no compound. */
export async function seedIfEmpty(serverContext: ServerContext): Promise<void> {
  if (await serverContext.database.selectFrom('compounds').select('id').executeTakeFirst()) return;

  await runTransaction(serverContext, async (context) => {
    const laurel = await seedCompound(context, LAUREL_PLAN);
    const riverside = await seedCompound(context, RIVERSIDE_PLAN);
    const people = await seedPeople(context, laurel, riverside);
    for (const seedFeature of FEATURE_SEEDS)
      await seedFeature({ context, laurel, riverside, people });
  });
}
