import {
  type BindingRole,
  type BindingStatus,
  hasStaffRole,
  type StaffRole,
} from '@homeward/contracts/bindings';
import { idSchema } from '@homeward/contracts/common';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from './api-error';

/**
 * Who can call a route.
 * - `ownBinding`: `:bindingId` belongs to the caller. `activeBinding`: it is also active.
 * - `anyStaff` or a staff role: the caller is staff of `:compoundId`. An admin has every role.
 */
type AccessPolicy = 'public' | 'signedIn' | 'ownBinding' | 'activeBinding' | 'anyStaff' | StaffRole;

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

export interface Authorizer {
  findSession: (sessionToken: string) => Promise<AuthenticatedSession | undefined>;
  findActorByBinding: (userId: string, bindingId: string) => Promise<Actor | undefined>;
  findStaffActor: (userId: string, compoundId: string) => Promise<Actor | undefined>;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessPolicy;
  }
  interface FastifyRequest {
    session: AuthenticatedSession | null;
    actor: Actor | null;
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

const scopeParamsSchema = z.object({ bindingId: idSchema, compoundId: idSchema }).partial();

/** Authorization runs before schema validation, so it validates its own parameter. */
function getIdParam(request: FastifyRequest, name: 'bindingId' | 'compoundId'): string {
  const id = scopeParamsSchema.safeParse(request.params).data?.[name];
  if (!id) throw new ApiError('invalidRequest', 'Every ID in the path must be a UUID');
  return id;
}

async function requireSession(
  request: FastifyRequest,
  authorizer: Authorizer,
): Promise<AuthenticatedSession> {
  const sessionToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const session = sessionToken && (await authorizer.findSession(sessionToken));
  if (!session) throw new ApiError('unauthenticated', 'Authorization has no valid session token');
  return session;
}

async function requireActor(
  request: FastifyRequest,
  authorizer: Authorizer,
  policy: Exclude<AccessPolicy, 'public' | 'signedIn'>,
): Promise<Actor> {
  const { userId } = getSession(request);

  if (policy === 'ownBinding' || policy === 'activeBinding') {
    const actor = await authorizer.findActorByBinding(userId, getIdParam(request, 'bindingId'));
    if (actor && (policy === 'ownBinding' || actor.status === 'active')) return actor;
  } else {
    const actor = await authorizer.findStaffActor(userId, getIdParam(request, 'compoundId'));
    const isActive = actor?.status === 'active';
    if (isActive && (policy === 'anyStaff' || hasStaffRole(actor.staffRoles, policy))) return actor;
  }
  throw new ApiError('forbidden', `The caller does not satisfy the access policy ${policy}`);
}

/** Denies by default: registering a route without `config.access` stops startup. */
export function registerAuthorization(http: FastifyInstance, authorizer: Authorizer): void {
  http.decorateRequest('session', null);
  http.decorateRequest('actor', null);

  http.addHook('onRoute', (route) => {
    if (!route.config?.access) throw new Error(`Route ${route.url} must declare config.access`);
  });

  http.addHook('onRequest', async (request) => {
    const policy = request.routeOptions.config.access;
    if (!policy) throw new ApiError('notFound', `No route matches this ${request.method} request`);
    if (policy === 'public') return;
    request.session = await requireSession(request, authorizer);
    if (policy !== 'signedIn') request.actor = await requireActor(request, authorizer, policy);
  });
}
