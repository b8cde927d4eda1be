import {
  bindingParamsSchema,
  type BindingRole,
  type BindingStatus,
  hasStaffRole,
  type StaffRole,
} from '@homeward/contracts/bindings';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ControlledDoor } from '../ports/door-controller';
import { ApiError } from './api-error';

/**
 * Who can call a route.
 * - `ownBinding`: `:bindingId` belongs to the caller. `activeBinding`: it is also active.
 *   `resident`: it also has a residence.
 * - `anyStaff` or staff roles: the caller is staff of `:compoundId`. An admin has every role.
 * - `gateUnit`: the bearer token is the key of a paired gate unit.
 */
type AccessPolicy = 'public' | 'gateUnit' | 'signedIn' | ActorPolicy;
type ActorPolicy =
  'ownBinding' | 'activeBinding' | 'resident' | 'anyStaff' | StaffRole | readonly StaffRole[];

export interface AuthenticatedGateUnit {
  id: string;
  compoundId: string;
  doorId: string;
  door: ControlledDoor;
}

export interface AuthenticatedSession {
  sessionId: string;
  userId: string;
}

/** The binding through which the caller acts, as a resident or as staff. */
export interface Actor {
  bindingId: string;
  userId: string;
  compoundId: string;
  residenceId: string | null;
  role: BindingRole;
  status: BindingStatus;
  staffRoles: StaffRole[];
  canPay: boolean;
  canInviteVisitors: boolean;
}

export type Resident = Actor & { residenceId: string };

/** Names a binding directly, or as the user's staff binding in a compound. */
export type ActorScope<Id = string> = { bindingId: Id } | { compoundId: Id };

export interface Authorizer {
  /** Returns those of `userIds` who have an active binding in the compound. */
  filterCompoundUsers: (compoundId: string, userIds: string[]) => Promise<string[]>;
  findGateUnit: (gateUnitKey: string) => Promise<AuthenticatedGateUnit | undefined>;
  findSession: (sessionToken: string) => Promise<AuthenticatedSession | undefined>;
  /** Finds the session and its user's binding in one query. */
  findSessionActor: (
    sessionToken: string,
    scope: ActorScope,
  ) => Promise<{ session: AuthenticatedSession; actor: Actor } | undefined>;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessPolicy;
  }
  interface FastifyRequest {
    session: AuthenticatedSession | null;
    actor: Actor | null;
    gateUnit: AuthenticatedGateUnit | null;
  }
}

export function getSession(request: FastifyRequest): AuthenticatedSession {
  if (!request.session) throw new Error(`Route ${request.routeOptions.url} has no session`);
  return request.session;
}

export function getActor(request: FastifyRequest): Actor {
  if (!request.actor) throw new Error(`Route ${request.routeOptions.url} has no actor`);
  return request.actor;
}

export function getResident(request: FastifyRequest): Resident {
  const { residenceId, ...actor } = getActor(request);
  if (!residenceId) throw new Error(`Route ${request.routeOptions.url} has no resident`);
  return { ...actor, residenceId };
}

export function getGateUnit(request: FastifyRequest): AuthenticatedGateUnit {
  if (!request.gateUnit) throw new Error(`Route ${request.routeOptions.url} has no gate unit`);
  return request.gateUnit;
}

/** Returns undefined for an anonymous request. */
export function getCallerId({ session, gateUnit }: FastifyRequest): string | undefined {
  return session?.userId ?? gateUnit?.id;
}

function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new ApiError('unauthenticated', 'Authorization has no bearer token');
  return token;
}

async function authenticateCaller<Caller>(
  request: FastifyRequest,
  findCaller: (token: string) => Promise<Caller | undefined>,
): Promise<Caller> {
  const caller = await findCaller(getBearerToken(request));
  if (!caller) throw new ApiError('unauthenticated', 'The bearer token is unknown or expired');
  return caller;
}

/** Authorization runs before schema validation, so it validates its own parameter. */
function getActorScope(request: FastifyRequest, policy: ActorPolicy): ActorScope {
  const isBindingPolicy =
    policy === 'ownBinding' || policy === 'activeBinding' || policy === 'resident';
  const { data: scope } = (isBindingPolicy ? bindingParamsSchema : compoundParamsSchema).safeParse(
    request.params,
  );
  if (!scope) throw new ApiError('invalidRequest', 'Every ID in the path must be a UUID');
  return scope;
}

function satisfiesPolicy(actor: Actor, policy: ActorPolicy): boolean {
  if (policy === 'ownBinding') return true;
  if (actor.status !== 'active') return false;
  if (policy === 'activeBinding' || policy === 'anyStaff') return true;
  if (policy === 'resident') return actor.residenceId !== null;
  return [policy].flat().some((role) => hasStaffRole(actor.staffRoles, role));
}

async function authorizeActor(
  request: FastifyRequest,
  authorizer: Authorizer,
  policy: ActorPolicy,
): Promise<void> {
  const caller = await authorizer.findSessionActor(
    getBearerToken(request),
    getActorScope(request, policy),
  );
  if (!caller || !satisfiesPolicy(caller.actor, policy)) {
    // An invalid session gets 401 instead of 403.
    await authenticateCaller(request, authorizer.findSession);
    throw new ApiError(
      'forbidden',
      `The caller does not satisfy the access policy ${String(policy)}`,
    );
  }
  request.session = caller.session;
  request.actor = caller.actor;
}

/** Denies by default: registering a route without `config.access` stops startup. */
export function registerAuthorization(http: FastifyInstance, authorizer: Authorizer): void {
  http.decorateRequest('session', null);
  http.decorateRequest('actor', null);
  http.decorateRequest('gateUnit', null);

  http.addHook('onRoute', (route) => {
    if (!route.config?.access) throw new Error(`Route ${route.url} must declare config.access`);
  });

  http.addHook('onRequest', async (request) => {
    const policy = request.routeOptions.config.access;
    if (!policy) throw new ApiError('notFound', `No route matches this ${request.method} request`);
    if (policy === 'public') return;
    if (policy === 'gateUnit') {
      request.gateUnit = await authenticateCaller(request, authorizer.findGateUnit);
    } else if (policy === 'signedIn') {
      request.session = await authenticateCaller(request, authorizer.findSession);
    } else {
      await authorizeActor(request, authorizer, policy);
    }
  });
}
