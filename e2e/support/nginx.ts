import { mkdir, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import path from 'node:path';
import { getFreePort } from '../../dev/free-port';
import { startProgram } from './programs';

const TEMPORARY_PATH_KINDS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

/** nginx with the deployed proxy settings. It sends requests to `instances` in turn. */
export async function startNginx(workingDirectory: string, instances: { url: string }[]) {
  const port = await getFreePort();
  await mkdir(workingDirectory, { recursive: true });
  await writeFile(
    path.join(workingDirectory, 'nginx.conf'),
    `daemon off;
    user ${userInfo().username};
    pid nginx.pid;
    events {}
    http {
      access_log off;
      ${TEMPORARY_PATH_KINDS.map((kind) => `${kind}_temp_path ${kind};`).join('\n')}
      upstream homeward { ${instances.map(({ url }) => `server ${new URL(url).host};`).join('\n')} }
      server {
        listen 127.0.0.1:${port};
        include "${path.resolve('deploy/nginx/proxy.conf')}";
      }
    }`,
  );
  const args = ['-p', workingDirectory, '-c', 'nginx.conf', '-e', 'stderr'];
  return { url: `http://127.0.0.1:${port}`, stop: await startProgram('nginx', args, { port }) };
}
