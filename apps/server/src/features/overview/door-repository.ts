import { type Overview, OVERVIEW_DAY_COUNT } from '@homeward/contracts/overview';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';

const MAX_OUTAGE_DOOR_COUNT = 3;

/** Each compound's recent days in its own time zone. */
function selectDays(now: Date): RawBuilder<unknown> {
  return sql`(
    select
      compounds.id as compound_id,
      date,
      date::timestamp at time zone time_zone as starts_at,
      (date + 1)::timestamp at time zone time_zone as ends_at
    from compounds,
      generate_series(0, ${sql.lit(OVERVIEW_DAY_COUNT - 1)}) as day_offset,
      lateral (select (${now}::timestamptz at time zone time_zone)::date - day_offset as date) as day
  ) as days`;
}

/** For each door, the seconds of one row of `days` during which it existed, and was offline. */
function selectDoorSeconds(now: Date): RawBuilder<unknown> {
  return sql`(
    select
      id,
      name,
      removed_at,
      extract(epoch from least(removed_at, ends_at, ${now}) - greatest(created_at, starts_at)) as total_seconds,
      (
        select coalesce(sum(extract(epoch from least(ended_at, ends_at) - greatest(started_at, starts_at))), 0)
        from (
          select started_at, ended_at from door_outages where door_id = doors.id
          union all
          select online_changed_at, ${now}::timestamptz where not online
        ) as outages
        where ended_at > starts_at and started_at < ends_at
      ) as offline_seconds
    from doors
    where doors.compound_id = days.compound_id and created_at < ends_at and coalesce(removed_at > starts_at, true)
  ) as door_seconds`;
}

/** Recounts every day shown, because a terminal can deliver the events of an outage late. */
export async function recountRecentEntries(database: Database, now: Date): Promise<void> {
  await sql`
    insert into daily_entry_counts (compound_id, date, entry_count)
    select compound_id, date, (
      select count(*) from open_events
      where open_events.compound_id = days.compound_id and result = 'ok'
        and occurred_at >= starts_at and occurred_at < ends_at
    )
    from ${selectDays(now)}
    on conflict (compound_id, date) do update set entry_count = excluded.entry_count
  `.execute(database);
}

export async function listDays(
  database: Database,
  compoundId: string,
  now: Date,
): Promise<Overview['days']> {
  const { rows } = await sql<Overview['days'][number]>`
    select date, coalesce(entry_count, 0) as entry_count, (
      select (1 - sum(offline_seconds) / nullif(sum(total_seconds), 0))::float from ${selectDoorSeconds(now)}
    ) as availability
    from ${selectDays(now)} left join daily_entry_counts using (compound_id, date)
    where compound_id = ${compoundId}
    order by date
  `.execute(database);
  return rows;
}

export async function listLongestOutages(
  database: Database,
  compoundId: string,
  now: Date,
): Promise<Overview['outages']> {
  const { rows } = await sql<Overview['outages'][number]>`
    select id, name, sum(offline_seconds)::integer as offline_seconds
    from ${selectDays(now)}, lateral ${selectDoorSeconds(now)}
    where compound_id = ${compoundId} and removed_at is null
    group by id, name
    order by offline_seconds desc, id
    limit ${sql.lit(MAX_OUTAGE_DOOR_COUNT)}
  `.execute(database);
  return rows.filter((door) => door.offlineSeconds > 0);
}
