import { fileURLToPath } from 'node:url';
import { send as openStaticFile } from '@fastify/send';
import { GATE_UNIT_PAGE_PATH } from '@homeward/contracts/gate-units';
import { z } from 'zod';
import type { Api } from '../../http/http-server';

/** `npm run build` writes it. */
const BUILD_DIRECTORY = fileURLToPath(new URL('../../../../gate-unit/dist', import.meta.url));

/** The QR decoder is WebAssembly. */
const CONTENT_SECURITY_POLICY =
  "default-src 'self'; script-src 'self' 'wasm-unsafe-eval'; img-src 'self' data:; frame-ancestors 'none'";

export function registerGateUnitPage(http: Api): void {
  const config = { access: 'public' } as const;

  http.get(
    GATE_UNIT_PAGE_PATH.slice(0, -1),
    { config, schema: { hide: true } },
    (_request, reply) => reply.redirect(GATE_UNIT_PAGE_PATH),
  );

  http.get(
    `${GATE_UNIT_PAGE_PATH}*`,
    { config, schema: { hide: true, params: z.object({ '*': z.string().regex(/^[\w./-]*$/) }) } },
    async (request, reply) => {
      const { statusCode, headers, stream } = await openStaticFile(
        request.raw,
        `/${request.params['*']}`,
        { root: BUILD_DIRECTORY },
      );
      return reply
        .status(statusCode)
        .headers({ ...headers, 'content-security-policy': CONTENT_SECURITY_POLICY })
        .send(stream);
    },
  );
}
