import { z } from 'zod';
import { pageQuerySchema } from './pagination';

const RANKED_CURSOR_PATTERN = /^\d{1,9}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

/** For a list that sorts by a rank before the ID. Its cursor has the form `<rank>_<id>`. */
export const rankedPageQuerySchema = pageQuerySchema.extend({
  cursor: z.string().regex(RANKED_CURSOR_PATTERN).optional(),
});
