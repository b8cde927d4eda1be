import { randomUUID } from 'node:crypto';
import { createLocalFileStorage } from './local-file-storage';
import { checkMediaMtxApi, checkMediaMtxHls } from './mediamtx-camera-gateway';
import { createS3FileStorage } from './s3-file-storage';
import { checkSmtpConnection } from './smtp-email-sender';
import { checkTurnServer } from './turn-check';
import type { Config } from '../config';
import { createPool } from '../database/database';
import { createLogger } from '../logger';
import type { FileStorage } from '../ports/file-storage';
import type { ServiceCheck } from '../ports/service-check';

const MIN_POSTGRESQL_VERSION = 15;

async function checkDatabase(databaseUrl: string): Promise<void> {
  const pool = createPool({ connectionString: databaseUrl }, createLogger('silent'));
  const { rows } = await pool
    .query<{ version: number; encoding: string }>(
      `select current_setting('server_version_num')::integer / 10000 as version,
        current_setting('server_encoding') as encoding`,
    )
    .finally(() => pool.end());

  const { version = 0, encoding } = rows[0] ?? {};
  if (version < MIN_POSTGRESQL_VERSION)
    throw new Error(`The version must be at least ${MIN_POSTGRESQL_VERSION}, received ${version}`);
  if (encoding !== 'UTF8') throw new Error(`The encoding must be UTF8, received ${encoding}`);
}

async function checkFileStorage(fileStorage: FileStorage): Promise<void> {
  const fileId = randomUUID();
  const content = Buffer.from(fileId);
  await fileStorage.writeFile(fileId, content);
  const storedContent = await fileStorage
    .readFile(fileId)
    .finally(() => fileStorage.deleteFile(fileId));
  if (!storedContent.equals(content))
    throw new Error(`fileId ${fileId} was read back with different content`);
}

export function listServiceChecks(config: Config): ServiceCheck[] {
  const { s3, mediaMtx, turn } = config;
  const turnChecks = turn?.urls.map((url) => ({
    name: `TURN at ${url} (TURN_URLS, TURN_SECRET)`,
    runCheck: () => checkTurnServer(url, turn.secret),
  }));

  return [
    { name: 'PostgreSQL (DATABASE_URL)', runCheck: () => checkDatabase(config.databaseUrl) },
    { name: 'SMTP (SMTP_URL)', runCheck: () => checkSmtpConnection(config.smtpUrl) },
    {
      name: `File storage (${s3 ? 'S3_BUCKET_URL' : 'FILE_STORAGE_DIRECTORY'})`,
      runCheck: () =>
        checkFileStorage(
          s3 ? createS3FileStorage(s3) : createLocalFileStorage(config.fileStorageDirectory),
        ),
    },
    {
      name: 'MediaMTX (MEDIAMTX_API_URL)',
      runCheck: mediaMtx && (() => checkMediaMtxApi(mediaMtx.apiUrl)),
    },
    {
      name: 'MediaMTX (MEDIAMTX_HLS_URL)',
      runCheck: mediaMtx && (() => checkMediaMtxHls(mediaMtx.hlsUrl)),
    },
    ...(turnChecks ?? [{ name: 'TURN (TURN_URLS)', runCheck: undefined }]),
  ];
}
