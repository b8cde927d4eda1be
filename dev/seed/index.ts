import type { ServerContext } from '@homeward/server/context';
import { runTransaction } from '@homeward/server/database/transaction';
import { seedAlarms } from './alarms';
import { seedAuditLog } from './audit-log';
import { seedBills } from './bills';
import { LAUREL_PLAN, RIVERSIDE_PLAN, seedCompound } from './compounds';
import { seedCredentials } from './credentials';
import type { Demo } from './demo';
import { seedFaces } from './faces';
import { seedMaps } from './maps';
import { seedNotices } from './notices';
import { seedOpenEvents } from './open-events';
import { seedOverview } from './overview';
import { seedPeople } from './people';
import { seedPhones } from './phones';
import { seedPosts } from './posts';
import { seedRegisteredOwners } from './registered-owners';
import { seedReviewQueue } from './review-queue';
import { seedShop } from './shop';
import { seedSpecialCare } from './special-care';
import { seedTickets } from './tickets';
import { seedCalls, seedCameras } from './video';
import { seedVisitorPasses } from './visitor-passes';

const FEATURE_SEEDS: ((demo: Demo) => Promise<void>)[] = [
  seedOpenEvents,
  seedCredentials,
  seedVisitorPasses,
  seedCalls,
  seedCameras,
  seedMaps,
  seedSpecialCare,
  seedAlarms,
  seedTickets,
  seedNotices,
  seedPhones,
  seedPosts,
  seedFaces,
  seedBills,
  seedReviewQueue,
  seedShop,
  seedRegisteredOwners,
  seedAuditLog,
  seedOverview,
];

/** Adds the demo data to a database that has no compound. Otherwise it returns undefined. */
export async function seedIfEmpty(
  serverContext: ServerContext,
): Promise<Omit<Demo, 'context'> | undefined> {
  if (await serverContext.database.selectFrom('compounds').select('id').executeTakeFirst())
    return undefined;

  return runTransaction(serverContext, async (context) => {
    const laurel = await seedCompound(context, LAUREL_PLAN);
    const riverside = await seedCompound(context, RIVERSIDE_PLAN);
    const people = await seedPeople(context, laurel, riverside);
    for (const seedFeature of FEATURE_SEEDS)
      await seedFeature({ context, laurel, riverside, people });
    return { laurel, riverside, people };
  });
}
