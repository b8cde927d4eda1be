import { sql } from 'kysely';
import type { TestServer } from './test-server';

const TABLE_NOUNS = { member: 'binding' };

/** The lookup returns IDs from each table whose name contains the field's noun, as `passes` does for `passId`. */
export async function createIdLookup({ database }: TestServer, idsPerTable: number) {
  const tables = await database.introspection.getTables();
  const idsByTable = await Promise.all(
    tables
      .filter(
        ({ schema, columns }) =>
          schema === 'public' &&
          columns.some(({ name, dataType }) => name === 'id' && dataType === 'uuid'),
      )
      .map(async ({ name }) => {
        const query = sql`select id from ${sql.table(name)} order by id limit ${idsPerTable}`;
        return { name, ids: (await query.execute(database)).rows.map((row) => row.id) };
      }),
  );

  return (fieldName: string) => {
    const noun = /([A-Z]?[a-z]+?)y?(Ids?)?$/.exec(fieldName)[1].toLowerCase();
    return idsByTable
      .filter(({ name }) => name.includes(TABLE_NOUNS[noun] ?? noun))
      .flatMap(({ ids }) => ids);
  };
}
