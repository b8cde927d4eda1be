import { ALARM_RESPONSE_DAY_COUNT, type Overview } from '@homeward/contracts/overview';
import { subDays } from 'date-fns';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { requireFound } from '../../http/api-error';

type AlarmResponses = Overview['alarms'];

/** An alarm is answered when staff accept it, or close it without accepting. */
export async function getAlarmResponses(
  database: Database,
  compoundId: string,
  now: Date,
): Promise<AlarmResponses> {
  const { rows } = await sql<AlarmResponses>`
    select
      (percentile_cont(0.5) within group (order by seconds))::integer as median_response_seconds,
      json_build_object(
        'within30Seconds', count(*) filter (where seconds <= 30),
        'within60Seconds', count(*) filter (where seconds > 30 and seconds <= 60),
        'later', count(*) filter (where seconds > 60),
        'unanswered', count(*) filter (where seconds is null)
      ) as counts
    from (
      select date_part('epoch', coalesce(accepted_at, closed_at) - created_at) as seconds from alarms
      where compound_id = ${compoundId} and created_at > ${subDays(now, ALARM_RESPONSE_DAY_COUNT)}
    ) as responses
  `.execute(database);
  return requireFound(rows[0], { compoundId });
}

export async function countTicketsByAge(
  database: Database,
  compoundId: string,
  now: Date,
): Promise<Overview['ticketCounts']> {
  const { rows } = await sql<{ counts: Overview['ticketCounts'] }>`
    select json_build_object(
      'within1Day', count(*) filter (where age <= '1 day'),
      'within3Days', count(*) filter (where age > '1 day' and age <= '3 days'),
      'within7Days', count(*) filter (where age > '3 days' and age <= '7 days'),
      'older', count(*) filter (where age > '7 days')
    ) as counts
    from (
      select ${now}::timestamptz - created_at as age from tickets
      where compound_id = ${compoundId} and status in ('open', 'assigned', 'inProgress')
    ) as unfinished
  `.execute(database);
  return requireFound(rows[0], { compoundId }).counts;
}
