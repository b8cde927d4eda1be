import { z } from 'zod';

/** For a text field that may stay empty: the form's empty string becomes undefined. */
export function allowEmpty<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodType<Output | undefined, string> {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(schema.optional());
}
