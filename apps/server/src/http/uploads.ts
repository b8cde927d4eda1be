import type { ErrorCode } from '@homeward/contracts/common';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from './api-error';

/** Describes the body for OpenAPI. `readUploadedFile` validates it. */
export const FILE_UPLOAD_SCHEMA = { consumes: ['multipart/form-data'], body: z.unknown() };

/** Returns the content of the one file in a multipart/form-data request. */
export async function readUploadedFile(
  request: FastifyRequest,
  maxByteCount: number,
  tooLargeErrorCode: ErrorCode,
): Promise<Buffer> {
  const { RequestFileTooLargeError } = request.server.multipartErrors;
  try {
    const file = await request.file({ limits: { fileSize: maxByteCount, files: 1, fields: 0 } });
    const content = await file?.toBuffer();
    // `toBuffer` misses a truncation that occurs after its last chunk.
    if (file?.file.truncated) throw new RequestFileTooLargeError();
    if (content) return content;
  } catch (error) {
    if (error instanceof RequestFileTooLargeError) {
      throw new ApiError(tooLargeErrorCode, `The file must have at most ${maxByteCount} bytes`);
    }
    request.log.debug({ err: error }, 'Multipart body is malformed');
  }
  throw new ApiError(
    'invalidRequest',
    'The body must be multipart/form-data with exactly one file',
  );
}
