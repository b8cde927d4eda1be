import type { Context } from '../context';
import { hashToken } from '../crypto/tokens';
import type { Feature } from '../feature';
import type { Authorizer } from '../http/authorization';
import { accessFeature } from './access';
import { accountDeletionFeature } from './account-deletion';
import { accountsFeature } from './accounts';
import { alarmsFeature } from './alarms';
import { approvalsFeature } from './approvals';
import { auditEntriesFeature } from './audit-entries';
import { billsFeature } from './bills';
import { bindingsFeature } from './bindings';
import { filterCompoundUsers } from './bindings/audience-repository';
import { callsFeature } from './calls';
import { camerasFeature } from './cameras';
import { cardsFeature } from './cards';
import { compoundSettingsFeature } from './compound-settings';
import { compoundsFeature } from './compounds';
import { doorSettingsFeature } from './door-settings';
import { doorsFeature } from './doors';
import { emergencyContactsFeature } from './emergency-contacts';
import { faceAlertsFeature } from './face-alerts';
import { faceEnrollmentsFeature } from './face-enrollments';
import { faceTerminalsFeature } from './face-terminals';
import { facesFeature } from './faces';
import { financeFeature } from './finance';
import { gateUnitsFeature } from './gate-units';
import { findGateUnitByKeyHash } from './gate-units/repository';
import { healthCodesFeature } from './health-codes';
import { householdFeature } from './household';
import { importsFeature } from './imports';
import { ledgerFeature } from './ledger';
import { mapsFeature } from './maps';
import { noticesFeature } from './notices';
import { notificationsFeature } from './notifications';
import { overviewFeature } from './overview';
import { passPagesFeature } from './pass-pages';
import { passwordsFeature } from './passwords';
import { paymentsFeature } from './payments';
import { personListsFeature } from './person-lists';
import { phonesFeature } from './phones';
import { photosFeature } from './photos';
import { postsFeature } from './posts';
import { qrCodesFeature } from './qr-codes';
import { rateLimitsFeature } from './rate-limits';
import { reconciliationFeature } from './reconciliation';
import { residentsFeature } from './residents';
import { retentionFeature } from './retention';
import { rosterFeature } from './roster';
import { sessionsFeature } from './sessions';
import { findSession, findSessionActor } from './sessions/service';
import { shopFeature } from './shop';
import { specialCareFeature } from './special-care';
import { staffFeature } from './staff';
import { submissionsFeature } from './submissions';
import { ticketsFeature } from './tickets';
import { verificationCodesFeature } from './verification-codes';
import { visitorPassesFeature } from './visitor-passes';

export const FEATURES: Feature[] = [
  accessFeature,
  accountDeletionFeature,
  accountsFeature,
  alarmsFeature,
  approvalsFeature,
  auditEntriesFeature,
  billsFeature,
  bindingsFeature,
  callsFeature,
  camerasFeature,
  cardsFeature,
  compoundSettingsFeature,
  compoundsFeature,
  doorSettingsFeature,
  doorsFeature,
  emergencyContactsFeature,
  faceAlertsFeature,
  faceEnrollmentsFeature,
  facesFeature,
  faceTerminalsFeature,
  financeFeature,
  gateUnitsFeature,
  healthCodesFeature,
  householdFeature,
  importsFeature,
  ledgerFeature,
  mapsFeature,
  noticesFeature,
  notificationsFeature,
  overviewFeature,
  passPagesFeature,
  passwordsFeature,
  paymentsFeature,
  personListsFeature,
  phonesFeature,
  photosFeature,
  postsFeature,
  qrCodesFeature,
  rateLimitsFeature,
  reconciliationFeature,
  residentsFeature,
  retentionFeature,
  rosterFeature,
  sessionsFeature,
  shopFeature,
  specialCareFeature,
  staffFeature,
  submissionsFeature,
  ticketsFeature,
  verificationCodesFeature,
  visitorPassesFeature,
];

export function createAuthorizer(context: Context<'database' | 'clock'>): Authorizer {
  return {
    filterCompoundUsers: (compoundId, userIds) =>
      filterCompoundUsers(context.database, { compoundId, userIds }, context.clock.now()),
    findGateUnit: (gateUnitKey) => findGateUnitByKeyHash(context.database, hashToken(gateUnitKey)),
    findSession: (sessionToken) => findSession(context, sessionToken),
    findSessionActor: (sessionToken, scope) => findSessionActor(context, sessionToken, scope),
  };
}
