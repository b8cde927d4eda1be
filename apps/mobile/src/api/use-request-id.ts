import { nanoid } from 'nanoid';
import { useState } from 'react';

/** Returns one ID for a form's lifetime, so that a retry cannot create a second record. */
export function useRequestId(): string {
  const [requestId] = useState(() => nanoid());
  return requestId;
}
