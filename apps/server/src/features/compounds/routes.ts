import { createPageSchema } from '@homeward/contracts/common';
import {
  compoundDetailSchema,
  compoundParamsSchema,
  compoundSchema,
  compoundSearchQuerySchema,
} from '@homeward/contracts/compounds';
import type { ServerContext } from '../../context';
import { requireFound } from '../../http/api-error';
import type { Api } from '../../http/http-server';
import { findCompoundDetail, searchCompounds } from './repository';

export function registerCompoundRoutes(api: Api, { database }: ServerContext): void {
  const config = { access: 'signedIn' } as const;

  api.get(
    '/compounds',
    {
      config,
      schema: {
        querystring: compoundSearchQuerySchema,
        response: { 200: createPageSchema(compoundSchema) },
      },
    },
    (request) => searchCompounds(database, request.query),
  );

  api.get(
    '/compounds/:compoundId',
    { config, schema: { params: compoundParamsSchema, response: { 200: compoundDetailSchema } } },
    async ({ params }) =>
      requireFound(await findCompoundDetail(database, params.compoundId), params),
  );
}
