import type { FastifyRequest } from 'fastify';
import { ApiError } from './api-error';
import { type Actor, getActor } from './authorization';

/** Refuses a staff binding, which the access policy `activeBinding` admits with any staff role. */
export function getResidentActor(request: FastifyRequest): Actor {
  const actor = getActor(request);
  if (actor.role !== 'staff') return actor;
  throw new ApiError(
    'forbidden',
    `Binding ${actor.bindingId} must be a resident's, but has role staff`,
  );
}
