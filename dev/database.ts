import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432';
const DEVELOPMENT_DATABASE_NAME = 'homeward_dev';
const ENV_FILE = new URL('../.env', import.meta.url);

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

function getConfiguredUrl(): URL {
  const envFileText = existsSync(ENV_FILE) ? readFileSync(ENV_FILE, 'utf8') : '';
  const environment: NodeJS.ProcessEnv = { ...parseEnv(envFileText), ...process.env };
  return new URL(environment.DATABASE_URL ?? DEFAULT_DATABASE_URL);
}

function getDatabaseUrl(databaseName: string): string {
  const url = getConfiguredUrl();
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery(text: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: getDatabaseUrl('postgres') });
  await client.connect().catch((error: unknown) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${getConfiguredUrl().host} (${String(error)}). ` +
        'Start PostgreSQL 15 or later, or set DATABASE_URL in the environment or in .env, ' +
        `for example DATABASE_URL=${DEFAULT_DATABASE_URL}. Its user must be able to create databases.`,
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Uses the database that DATABASE_URL names, or `homeward_dev` if it names none. */
export async function ensureDevelopmentDatabase({
  shouldReset,
}: {
  shouldReset: boolean;
}): Promise<string> {
  const name = getConfiguredUrl().pathname.slice(1) || DEVELOPMENT_DATABASE_NAME;
  if (shouldReset && name !== DEVELOPMENT_DATABASE_NAME) {
    throw new Error(
      `--reset drops only ${DEVELOPMENT_DATABASE_NAME}, but DATABASE_URL names ${name}`,
    );
  }
  if (shouldReset) await dropDatabase(name);

  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    name,
  ]);
  if (rowCount === 0) await runMaintenanceQuery(getCreateStatement(name, 'template0'));
  return getDatabaseUrl(name);
}

function getCreateStatement(name: string, templateName: string): string {
  return `create database ${pg.escapeIdentifier(name)} template ${templateName} encoding 'UTF8'`;
}

async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

export async function createTemporaryDatabase(
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const name = `homeward_temporary_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(getCreateStatement(name, templateName));
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}
