import type { NotificationContent } from '@homeward/contracts/notifications';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { notifyUsers } from '../notifications/service';
import { claimUnreportedEntries, type UnreportedEntry } from './entry-repository';

const MAX_ENTRIES_PER_RUN = 500;

function buildVisitorEntered({
  passId,
  visitorName,
  doorName,
  compoundId,
}: UnreportedEntry): NotificationContent {
  return {
    type: 'visitorEntered',
    audience: 'resident',
    compoundId,
    path: `/visitors/${passId}`,
    text: {
      zh: { title: '您的访客到了', body: `${visitorName} 已从${doorName}进入。` },
      en: { title: 'Your visitor is here', body: `${visitorName} came in through ${doorName}.` },
    },
  };
}

/** The open event is the durable record, so the visitor at the door never waits for a notification. */
export function notifyHostsOfEntries(
  context: Context<'database' | 'clock' | 'realtimeBus'>,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const entries = await claimUnreportedEntries(transaction.database, MAX_ENTRIES_PER_RUN);
    for (const entry of entries)
      await notifyUsers(transaction, [entry.hostUserId], buildVisitorEntered(entry));

    const hostUserIds = entries.map((entry) => entry.hostUserId);
    publishDataChanged(transaction, hostUserIds, ['visitorPasses', 'openEvents']);
  });
}
