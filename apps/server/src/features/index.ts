import type { Context } from '../context';
import type { Feature } from '../feature';
import type { Authorizer } from '../http/authorization';
import { accessFeature } from './access';
import { accountsFeature } from './accounts';
import { approvalsFeature } from './approvals';
import { bindingsFeature } from './bindings';
import { findActorByBinding, findStaffActor } from './bindings/actor-service';
import { compoundsFeature } from './compounds';
import { doorsFeature } from './doors';
import { facesFeature } from './faces';
import { notificationsFeature } from './notifications';
import { photosFeature } from './photos';
import { rateLimitsFeature } from './rate-limits';
import { residentsFeature } from './residents';
import { sessionsFeature } from './sessions';
import { findSession } from './sessions/service';
import { verificationCodesFeature } from './verification-codes';

export const FEATURES: Feature[] = [
  accessFeature,
  accountsFeature,
  approvalsFeature,
  bindingsFeature,
  compoundsFeature,
  doorsFeature,
  facesFeature,
  notificationsFeature,
  photosFeature,
  rateLimitsFeature,
  residentsFeature,
  sessionsFeature,
  verificationCodesFeature,
];

export function createAuthorizer(context: Context<'database' | 'clock'>): Authorizer {
  return {
    findSession: (sessionToken) => findSession(context, sessionToken),
    findActorByBinding: (userId, bindingId) => findActorByBinding(context, userId, bindingId),
    findStaffActor: (userId, compoundId) => findStaffActor(context, userId, compoundId),
  };
}
