import { sql } from 'kysely';

/** For a query that has the table `bindings` in scope. Null without a pending photo. */
export const PENDING_FACE_EMBEDDING = sql<Buffer | null>`(
  select encrypted_embedding from face_photos as pending join face_embeddings using (photo_id)
  where pending.binding_id = bindings.id and pending.status = 'pending'
)`;
