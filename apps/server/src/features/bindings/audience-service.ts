import type { Topic } from '@homeward/contracts/realtime';
import type { Context } from '../../context';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { listStaffUserIds } from './actor-repository';
import { listAudienceUserIds } from './audience-repository';

/** Refreshes the open apps of the compound's residents, and of the staff who publish to them. */
export async function publishToCompound(
  context: Context<'database' | 'clock' | 'realtimeBus'>,
  compoundId: string,
  ...topics: Topic[]
): Promise<void> {
  const { database, clock } = context;
  const residentUserIds = await listAudienceUserIds(database, { compoundId }, clock.now());
  const staffUserIds = await listStaffUserIds(database, compoundId, ['customerService']);
  publishDataChanged(context, [...residentUserIds, ...staffUserIds], topics);
}
