import { idSchema } from '@homeward/contracts/common';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

export const NO_CONTENT_RESPONSE = { 204: z.undefined() };
export const CREATED_RECORD_RESPONSE = { 200: z.object({ id: idSchema }) };

/**
 * Validates a response and drops the fields that `schema` lacks. zod compiles only parsing, so this
 * parses the schema's output side, and `JSON.stringify` encodes each `Date`.
 */
export function createSerializer({ schema }: { schema: z.ZodType }): (data: unknown) => string {
  let compiledSchema: z.ZodType | undefined;
  return (data) => {
    compiledSchema ??= z.compile(z.output(schema));
    return JSON.stringify(compiledSchema.parse(data));
  };
}

export function sendJpeg(reply: FastifyReply, jpeg: Buffer): FastifyReply {
  return reply.type('image/jpeg').send(jpeg);
}
