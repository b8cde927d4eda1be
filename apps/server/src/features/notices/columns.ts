import { sql } from 'kysely';

const BUILDING_NAMES = sql<string[]>`case when notices.building_ids = '{}' then '{}' else array(
  select name from buildings where buildings.id = any(notices.building_ids) order by name
) end`;

export const NOTICE_COLUMNS = [
  'id',
  'rank',
  'category',
  'title',
  'isPinned',
  'publishedAt',
  BUILDING_NAMES.as('buildingNames'),
] as const;

/** Pinned notices first, then the newest. */
export const NOTICE_ORDER = {
  rank: sql.ref<number>('rank'),
  idColumn: 'id',
  direction: 'desc',
} as const;
