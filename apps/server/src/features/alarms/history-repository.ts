import type { alarmSummarySchema } from '@homeward/contracts/alarms';
import type { Page, PageQuery } from '@homeward/contracts/common';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import { fetchPage } from '../../database/pagination';

export function listAlarmSummaries(
  database: Database,
  filter: { bindingId: string } | { compoundId: string; status: 'closed' },
  pageQuery: PageQuery,
): Promise<Page<z.output<typeof alarmSummarySchema>>> {
  const query = database
    .selectFrom('alarms')
    .select(['id', 'type', 'status', 'address', 'outcome', 'createdAt'])
    .where((eb) => eb.and(filter));
  return fetchPage(query, 'id', pageQuery);
}
