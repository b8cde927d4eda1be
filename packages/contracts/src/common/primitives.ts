import { z } from 'zod';
import { reportAs } from './validation';

export const idSchema = z.uuid().toLowerCase();

/** An ID that the user picks in a form. */
export const selectedIdSchema = z.uuid(reportAs('selectionRequired'));

/** An ISO 8601 string in JSON, and a `Date` on the server. */
export const timestampSchema = z.codec(z.iso.datetime(), z.date(), {
  decode: (text) => new Date(text),
  encode: (date) => date.toISOString(),
});

/** A client-generated nanoid that makes a repeated request idempotent. */
export const requestIdSchema = z.string().regex(/^[\w-]{8,64}$/);

export const countSchema = z.object({ count: z.int() });
