import { compoundParamsSchema } from '@homeward/contracts/compounds';
import { collectionReportSchema, exportQuerySchema } from '@homeward/contracts/finance';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authorization';
import { sendWorkbook } from '../../http/downloads';
import type { Api } from '../../http/http-server';
import { exportWorkbook } from './export-service';
import { getCollectionReport } from './report-service';

export function registerFinanceRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'finance' } as const;
  const params = compoundParamsSchema;

  api.get(
    '/compounds/:compoundId/collection-report',
    { config, schema: { params, response: { 200: collectionReportSchema } } },
    (request) => getCollectionReport(context, getActor(request)),
  );

  api.get(
    '/compounds/:compoundId/finance-export',
    { config, schema: { params, querystring: exportQuerySchema } },
    async (request, reply) => {
      const workbook = await exportWorkbook(context, getActor(request), request.query);
      return sendWorkbook(reply, request.query.kind, workbook);
    },
  );
}
