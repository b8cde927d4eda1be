import { startTestServer } from '@homeward/test/server/test-server';
import { sql } from 'kysely';
import { precompileQuery } from './precompiled-query';

const { database } = await startTestServer();

it('converts column names to camelCase, but not the keys of a JSON value', async () => {
  const { rows } = await sql`select '{"inner_key": 1}'::json as outer_name`.execute(database);

  expect(rows).toEqual([{ outerName: { inner_key: 1 } }]);
});

describe('a precompiled query', () => {
  const joinTexts = precompileQuery((builder, getParameter) =>
    builder.selectNoFrom(sql`${getParameter('prefix')} || ${'-constant'}`.as('joinedText')),
  );

  it('uses the values of each execution', async () => {
    await joinTexts(database, { prefix: 'first' });

    const row = await joinTexts(database, { prefix: 'second' });

    expect(row).toEqual({ joinedText: 'second-constant' });
  });

  it("runs in the caller's transaction", async () => {
    const getIsolation = precompileQuery((builder) =>
      builder.selectNoFrom(sql`current_setting('transaction_isolation')`.as('level')),
    );
    await getIsolation(database, {});

    const row = await database
      .transaction()
      .setIsolationLevel('serializable')
      .execute((transaction) => getIsolation(transaction, {}));

    expect(row).toEqual({ level: 'serializable' });
  });
});
