import type { Context } from '../context';
import { hashToken } from '../crypto/tokens';
import type { Feature } from '../feature';
import type { Authorizer } from '../http/authorization';
import { accessFeature } from './access';
import { accountsFeature } from './accounts';
import { approvalsFeature } from './approvals';
import { bindingsFeature } from './bindings';
import { findActorByBinding, findStaffActor } from './bindings/actor-service';
import { cardsFeature } from './cards';
import { compoundsFeature } from './compounds';
import { doorsFeature } from './doors';
import { facesFeature } from './faces';
import { gateUnitsFeature } from './gate-units';
import { findGateUnitByKeyHash } from './gate-units/repository';
import { healthCodesFeature } from './health-codes';
import { householdFeature } from './household';
import { notificationsFeature } from './notifications';
import { passPagesFeature } from './pass-pages';
import { passwordsFeature } from './passwords';
import { personListsFeature } from './person-lists';
import { photosFeature } from './photos';
import { qrCodesFeature } from './qr-codes';
import { rateLimitsFeature } from './rate-limits';
import { residentsFeature } from './residents';
import { sessionsFeature } from './sessions';
import { findSession } from './sessions/service';
import { verificationCodesFeature } from './verification-codes';
import { visitorPassesFeature } from './visitor-passes';

export const FEATURES: Feature[] = [
  accessFeature,
  accountsFeature,
  approvalsFeature,
  bindingsFeature,
  cardsFeature,
  compoundsFeature,
  doorsFeature,
  facesFeature,
  gateUnitsFeature,
  healthCodesFeature,
  householdFeature,
  notificationsFeature,
  passPagesFeature,
  passwordsFeature,
  personListsFeature,
  photosFeature,
  qrCodesFeature,
  rateLimitsFeature,
  residentsFeature,
  sessionsFeature,
  verificationCodesFeature,
  visitorPassesFeature,
];

export function createAuthorizer(context: Context<'database' | 'clock'>): Authorizer {
  return {
    findGateUnit: (gateUnitKey) => findGateUnitByKeyHash(context.database, hashToken(gateUnitKey)),
    findSession: (sessionToken) => findSession(context, sessionToken),
    findActorByBinding: (userId, bindingId) => findActorByBinding(context, userId, bindingId),
    findStaffActor: (userId, compoundId) => findStaffActor(context, userId, compoundId),
  };
}
