import { z } from 'zod';
import { bindingParamsSchema, bindingRoleSchema } from '../bindings';
import { idSchema } from '../common';

export const contactParamsSchema = bindingParamsSchema.extend({ contactBindingId: idSchema });

export const contactSelectionSchema = z.object({ isSelected: z.boolean() });

/** Another active member of the residence. `id` is their binding's ID. */
export const contactCandidateSchema = contactSelectionSchema.extend({
  id: idSchema,
  name: z.string().nullable(),
  phoneNumber: z.string(),
  role: bindingRoleSchema,
});
export type ContactCandidate = z.infer<typeof contactCandidateSchema>;
