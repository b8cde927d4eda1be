import { auditEntrySchema, auditQuerySchema } from '@homeward/contracts/audit-entries';
import { createPageSchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import type { ServerContext } from '../../context';
import type { Api } from '../../http/http-server';
import { listAuditEntries } from './repository';

export function registerAuditEntryRoutes(api: Api, { database }: ServerContext): void {
  api.get(
    '/compounds/:compoundId/audit-entries',
    {
      config: { access: 'admin' },
      schema: {
        params: compoundParamsSchema,
        querystring: auditQuerySchema,
        response: { 200: createPageSchema(auditEntrySchema) },
      },
    },
    ({ params, query }) => listAuditEntries(database, params.compoundId, query),
  );
}
