import { AwsClient } from 'aws4fetch';
import type { S3Config } from '../config';
import type { FileStorage } from '../ports/file-storage';

const REQUEST_TIMEOUT_MS = 20_000;
const RETRY_COUNT = 2;

export function createS3FileStorage({ bucketUrl, ...credentials }: S3Config): FileStorage {
  const client = new AwsClient({ ...credentials, service: 's3', retries: RETRY_COUNT });

  async function sendRequest(method: string, fileId: string, body?: Buffer): Promise<Buffer> {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await client.fetch(`${bucketUrl}/${fileId}`, { method, body, signal });
    const content = Buffer.from(await response.arrayBuffer());
    if (!response.ok)
      throw new Error(`S3 ${method} of fileId ${fileId} returned ${response.status}`);
    return content;
  }

  return {
    writeFile: async (fileId, content) => void (await sendRequest('PUT', fileId, content)),
    readFile: (fileId) => sendRequest('GET', fileId),
    deleteFile: async (fileId) => void (await sendRequest('DELETE', fileId)),
  };
}
