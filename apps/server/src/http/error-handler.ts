import { ERROR_STATUS_CODES, type ErrorCode } from '@homeward/contracts/common';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './api-error';

function getErrorCode(error: FastifyError | ApiError): ErrorCode {
  if (error instanceof ApiError) return error.code;
  if (error.statusCode === 413) return 'payloadTooLarge';
  if (error.statusCode === 429) return 'tooManyRequests';
  if (error.statusCode && error.statusCode < 500) return 'invalidRequest';
  return 'internalError';
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const code = getErrorCode(error);
  if (code === 'internalError') request.log.error({ err: error }, 'Request failed');
  const message = code === 'internalError' ? `Request ${request.id} failed` : error.message;
  void reply.status(ERROR_STATUS_CODES[code]).send({ code, message });
}
