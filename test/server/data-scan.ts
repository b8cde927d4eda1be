import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import type { TestServer } from './test-server';

/** Returns the tables, the job queue's included, in which any column contains `text`. */
export async function findTablesContaining(server: TestServer, text: string) {
  const { rows: tables } = await sql<{ name: string }>`
    select relid::regclass::text as name from pg_stat_user_tables order by 1
  `.execute(server.database);

  const tableNames: string[] = [];
  for (const { name } of tables) {
    // A row's text shows a `bytea` column in hexadecimal.
    const { rows } = await sql`
      select 1 from ${sql.raw(name)} as scanned_row
      where strpos(scanned_row::text, ${text}) > 0
        or strpos(scanned_row::text, ${Buffer.from(text).toString('hex')}) > 0
    `.execute(server.database);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

/** Returns the stored files whose decrypted content contains `content`. */
export async function findFilesContaining(server: TestServer, content: Buffer | string) {
  const entries = await readdir(server.fileDirectory, { recursive: true, withFileTypes: true });

  const fileNames: string[] = [];
  for (const file of entries.filter((entry) => entry.isFile())) {
    const encryptedContent = await readFile(path.join(file.parentPath, file.name));
    if (server.context.keyring.decryptBytes(encryptedContent).includes(content))
      fileNames.push(file.name);
  }
  return fileNames;
}
