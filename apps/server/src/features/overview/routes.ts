import { compoundParamsSchema } from '@homeward/contracts/compounds';
import { overviewSchema } from '@homeward/contracts/overview';
import type { ServerContext } from '../../context';
import type { Api } from '../../http/http-server';
import { getOverview } from './service';

export function registerOverviewRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/compounds/:compoundId/overview',
    {
      config: { access: 'admin' },
      schema: { params: compoundParamsSchema, response: { 200: overviewSchema } },
    },
    ({ params }) => getOverview(context, params.compoundId),
  );
}
