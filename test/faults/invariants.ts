import { ERROR_STATUS_CODES } from '@homeward/contracts/common';
import { sql } from 'kysely';
import { createApiClient } from '../server/api-client';
import { raiseAlarm } from '../server/alarm-factories';
import type { TestServer } from '../server/test-server';
import { waitUntil } from '../wait-until';
import type { Cluster } from './cluster';
import type { Population } from './population';
import type { WorkloadLog } from './workload';

const MAX_RESPONSE_TIME_MS = 5_000;
/** Covers the minute for which a killed instance's jobs stay locked, and an email's backoff. */
const RECOVERY_TIMEOUT_MS = 150_000;

async function listIds({ database }: TestServer, query) {
  const { rows } = await query.execute(database);
  return new Set(rows.map((row) => row.id));
}

function sumValues(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Resolves when no open event is pending, every alarm is emailed, and both apps get a new alarm. */
export async function waitForRecovery(
  server: TestServer,
  { instances }: Cluster,
  { admin, households: [{ resident }], staffApps }: Population,
) {
  const unfinishedWork = sql`
    select id from open_events where result = 'pending'
    union all
    select id from notifications join notification_recipients on notification_id = id
    where user_id = ${admin.userId} and content ->> 'type' = 'alarmRaised' and emailed_at is null
  `;
  await waitUntil(
    async () => (await listIds(server, unfinishedWork)).size === 0,
    RECOVERY_TIMEOUT_MS,
  );
  await waitUntil(() => staffApps.every((app) => app.client.isReady), RECOVERY_TIMEOUT_MS);

  const { id } = await raiseAlarm({
    ...resident,
    ...createApiClient(instances[0], resident.sessionToken),
  });
  await waitUntil(() =>
    staffApps.every((app) => app.notifiedPaths.some((path) => path.includes(id))),
  );
}

export const NO_VIOLATIONS = {
  commandsWithoutEvent: [],
  excessCommands: [],
  lateCommandCount: 0,
  lostRecords: [],
  twicePaidBillIds: [],
  slowResponses: [],
  unclearErrors: [],
  crashedInstances: [],
};

export async function findViolations(
  server: TestServer,
  { instances }: Cluster,
  { households }: Population,
  { opens, acknowledgements, responses }: WorkloadLog,
): Promise<typeof NO_VIOLATIONS> {
  const commandedRequestIds = await listIds(
    server,
    sql`select request_id as id from open_events where result in ('ok', 'timeout')`,
  );
  const storedIds = await listIds(
    server,
    sql`select id from alarms union select id from tickets union select id from bills where status = 'paid'`,
  );
  const twicePaidBillIds = await listIds(
    server,
    sql`select bill_id as id from receipts group by bill_id having count(*) > 1`,
  );
  const totalCommandCount = sumValues(households.map(({ door }) => door.simulator.openCount));

  return {
    commandsWithoutEvent: opens.filter(
      ({ requestIds, commandCount }) =>
        requestIds.filter((id) => commandedRequestIds.has(id)).length < commandCount,
    ),
    // A request sent twice, or a pass beyond its entries.
    excessCommands: opens.filter((open) => open.commandCount > open.maxCommandCount),
    // Commands that arrived while no request was waiting.
    lateCommandCount: totalCommandCount - sumValues(opens.map((open) => open.commandCount)),
    lostRecords: acknowledgements.filter(({ id }) => !storedIds.has(id)),
    twicePaidBillIds: [...twicePaidBillIds],
    slowResponses: responses.filter(({ durationMs }) => durationMs > MAX_RESPONSE_TIME_MS),
    unclearErrors: responses.filter(
      ({ status, code }) => status >= 400 && ERROR_STATUS_CODES[code] !== status,
    ),
    crashedInstances: instances.filter((instance) => instance.hasExited()),
  };
}
