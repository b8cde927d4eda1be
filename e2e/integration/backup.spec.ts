import { readPhoto } from '@homeward/server/features/photos/service';
import { createProductionDependencies } from '@homeward/server/production-dependencies';
import { createServer } from '@homeward/server/server';
import { expect, test as baseTest } from '@playwright/test';
import { execa } from 'execa';
import { sql } from 'kysely';
import { loadDevelopmentConfig } from '../../dev/config';
import { createTemporaryDatabase } from '../../dev/database';
import { seedIfEmpty } from '../../dev/seed';
import { skipWithoutPrograms } from '../support/programs';

/** Provides the variables of an empty database and file directory. */
function defineStorageFixture(directoryName: string) {
  return async ({ locale: _locale }, runTest, testInfo) => {
    const database = await createTemporaryDatabase();
    await runTest({
      DATABASE_URL: database.url,
      FILE_STORAGE_DIRECTORY: testInfo.outputPath(directoryName),
    });
    await database.drop();
  };
}

const test = baseTest.extend({
  original: defineStorageFixture('original'),
  restored: defineStorageFixture('restored'),
});

async function runWithServer(variables, operation) {
  const server = await createServer(createProductionDependencies(loadDevelopmentConfig(variables)));
  return operation(server.context).finally(server.close);
}

async function readAllContent(context) {
  const { database } = context;
  const tables = await database.introspection.getTables();
  const rowsByTable = await Promise.all(
    tables.map(async ({ schema, name }) => {
      const query = sql`select record::text from ${sql.id(schema, name)} as record order by 1`;
      return [name, (await query.execute(database.withoutPlugins())).rows];
    }),
  );
  const photos = await database.selectFrom('photos').select('id').orderBy('id').execute();
  return {
    rowsByTable: Object.fromEntries(rowsByTable),
    photos: await Promise.all(photos.map(({ id }) => readPhoto(context, id))),
  };
}

test('a restored backup has every row and photo', async ({ original, restored }, testInfo) => {
  skipWithoutPrograms('pg_dump', 'pg_restore');
  await runWithServer(original, seedIfEmpty);

  await execa('deploy/backup.sh', [testInfo.outputPath('backup')], { env: original });
  await execa('deploy/restore.sh', [testInfo.outputPath('backup')], { env: restored });

  const restoredContent = await runWithServer(restored, readAllContent);
  expect(restoredContent.photos.length).toBeGreaterThan(0);
  expect(restoredContent).toEqual(await runWithServer(original, readAllContent));
});
