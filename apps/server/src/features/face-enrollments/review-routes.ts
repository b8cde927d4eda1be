import { countSchema, createPageSchema, pageQuerySchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import {
  faceDecisionSchema,
  faceReviewParamsSchema,
  faceReviewSchema,
} from '@homeward/contracts/face-enrollments';
import type { ServerContext } from '../../context';
import { requireFound } from '../../http/api-error';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE, sendJpeg } from '../../http/responses';
import { addBlockListMatch, addBlockListMatches } from '../person-lists/face-match-service';
import { countReviews, findReviewRow, listReviewRows } from './review-repository';
import { reviewFacePhoto, viewFacePhoto } from './review-service';

export function registerFaceReviewRoutes(api: Api, context: ServerContext): void {
  const { database } = context;
  const config = { access: 'customerService' } as const;

  api.get(
    '/compounds/:compoundId/face-reviews',
    {
      config,
      schema: {
        params: compoundParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(faceReviewSchema) },
      },
    },
    async ({ params: { compoundId }, query }) =>
      addBlockListMatches(context, compoundId, await listReviewRows(database, compoundId, query)),
  );

  api.get(
    '/compounds/:compoundId/face-reviews/count',
    { config, schema: { params: compoundParamsSchema, response: { 200: countSchema } } },
    ({ params }) => countReviews(database, params.compoundId),
  );

  api.get(
    '/compounds/:compoundId/face-reviews/:facePhotoId',
    { config, schema: { params: faceReviewParamsSchema, response: { 200: faceReviewSchema } } },
    async ({ params }) => {
      const review = requireFound(await findReviewRow(database, params), params);
      return addBlockListMatch(context, params.compoundId, review);
    },
  );

  api.post(
    '/compounds/:compoundId/face-reviews/:facePhotoId/decision',
    {
      config,
      schema: {
        params: faceReviewParamsSchema,
        body: faceDecisionSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await reviewFacePhoto(context, getActor(request), request.params.facePhotoId, request.body);
      return reply.status(204).send();
    },
  );

  api.get(
    '/compounds/:compoundId/face-photos/:facePhotoId',
    { config, schema: { params: faceReviewParamsSchema } },
    async (request, reply) =>
      sendJpeg(reply, await viewFacePhoto(context, getActor(request), request.params.facePhotoId)),
  );
}
