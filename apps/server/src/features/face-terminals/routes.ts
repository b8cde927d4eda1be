import { createPageSchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import { terminalSummarySchema } from '@homeward/contracts/face-terminals';
import type { ServerContext } from '../../context';
import { toSinglePage } from '../../database/pagination';
import type { Api } from '../../http/http-server';
import { listTerminalSummaries } from './repository';

export function registerFaceTerminalRoutes(api: Api, { database }: ServerContext): void {
  api.get(
    '/compounds/:compoundId/face-terminals',
    {
      config: { access: 'anyStaff' },
      schema: {
        params: compoundParamsSchema,
        response: { 200: createPageSchema(terminalSummarySchema) },
      },
    },
    async ({ params }) => toSinglePage(await listTerminalSummaries(database, params.compoundId)),
  );
}
