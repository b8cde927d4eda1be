import { idSchema } from '@homeward/contracts/common';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

export const NO_CONTENT_RESPONSE = { 204: z.undefined() };
export const CREATED_RECORD_RESPONSE = { 200: z.object({ id: idSchema }) };

export function sendJpeg(reply: FastifyReply, jpeg: Buffer): FastifyReply {
  return reply.type('image/jpeg').send(jpeg);
}
