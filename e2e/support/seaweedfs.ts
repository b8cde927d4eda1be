import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { getFreePort } from '../../dev/free-port';
import { waitUntil } from '../../test/wait-until';
import { startProgram } from './programs';

const CREDENTIALS = { accessKeyId: 'test-access-key', secretAccessKey: 'test-secret-key' };
const INTERNAL_PORT_FLAGS = [
  'master.port',
  'master.port.grpc',
  'volume.port',
  'volume.port.grpc',
  'filer.port',
  'filer.port.grpc',
  's3.port.grpc',
];

/** An S3 server with one bucket. `variables` configure the server for it. */
export async function startSeaweedFs(dataDirectory: string) {
  const { accessKeyId: accessKey, secretAccessKey: secretKey } = CREDENTIALS;
  const identity = { name: 'test', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  const configPath = path.join(dataDirectory, 's3.json');
  await mkdir(dataDirectory, { recursive: true });
  await writeFile(configPath, JSON.stringify({ identities: [identity] }));

  const port = await getFreePort();
  const portArguments = await Promise.all(
    INTERNAL_PORT_FLAGS.map(async (flag) => `-${flag}=${await getFreePort()}`),
  );
  const stop = await startProgram(
    'weed',
    [
      ...['server', `-dir=${dataDirectory}`, '-ip=127.0.0.1', '-ip.bind=127.0.0.1'],
      ...['-master.telemetry=false', '-master.volumeSizeLimitMB=16', '-volume.max=32'],
      ...['-s3', `-s3.port=${port}`, `-s3.config=${configPath}`, '-s3.port.iceberg=0'],
      ...portArguments,
    ],
    { port },
  );

  const bucketUrl = `http://127.0.0.1:${port}/homeward`;
  const client = new AwsClient({ ...CREDENTIALS, service: 's3', region: 'us-east-1' });
  await waitUntil(async () => (await client.fetch(bucketUrl, { method: 'PUT' })).ok);
  return {
    stop,
    variables: {
      S3_BUCKET_URL: bucketUrl,
      S3_ACCESS_KEY_ID: accessKey,
      S3_SECRET_ACCESS_KEY: secretKey,
    },
  };
}
