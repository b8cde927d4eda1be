import {
  gateScanSchema,
  gateVerdictSchema,
  guardScanSchema,
  openRequestSchema,
  openResponseSchema,
  personalDenialReasonSchema,
  staffOpenEventSchema,
} from '@homeward/contracts/access';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import { doorReferenceSchema } from '@homeward/contracts/doors';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { getGateUnit, getSession } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { createOpenDeadline } from './deadline';
import { getStaffEventOfRequest } from './history-repository';
import { openDoorByScan, requireCompoundDoor, toGateVerdict } from './scan-service';
import { openDoorByTap } from './tap-service';

export function registerAccessRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/doors/:doorId/open',
    {
      // evaluateAccess checks the binding, so that a denial is logged.
      config: { access: 'signedIn' },
      schema: {
        params: doorReferenceSchema,
        body: openRequestSchema,
        response: { 200: openResponseSchema },
      },
    },
    async (request, reply) => {
      const { doorId } = request.params;
      const outcome = await openDoorByTap(context, {
        ...request.body,
        doorId,
        userId: getSession(request).userId,
        deadline: createOpenDeadline(reply),
      });
      if (outcome.result !== 'denied') return outcome;
      throw new ApiError(
        personalDenialReasonSchema.parse(outcome.denialReason),
        `Access to doorId ${doorId} is denied`,
      );
    },
  );

  api.post(
    '/gate-unit/scans',
    {
      config: { access: 'gateUnit' },
      schema: { body: gateScanSchema, response: { 200: gateVerdictSchema } },
    },
    async (request, reply) => {
      const { id: requesterId, door } = getGateUnit(request);
      const deadline = createOpenDeadline(reply);
      return toGateVerdict(
        await openDoorByScan(context, { ...request.body, door, requesterId, deadline }),
      );
    },
  );

  api.post(
    '/compounds/:compoundId/scans',
    {
      config: { access: 'guard' },
      schema: {
        params: compoundParamsSchema,
        body: guardScanSchema,
        response: { 200: staffOpenEventSchema },
      },
    },
    async (request, reply) => {
      const key = { requesterId: getSession(request).userId, requestId: request.body.requestId };
      await openDoorByScan(context, {
        ...request.body,
        ...key,
        door: await requireCompoundDoor(context, { ...request.body, ...request.params }),
        deadline: createOpenDeadline(reply),
      });
      return getStaffEventOfRequest(context.database, key);
    },
  );
}
