import { z } from 'zod';
import type { Context } from '../../context';
import { areSignaturesEqual } from '../../crypto/signatures';

const SIGNATURE_BYTES = 16;

/** The first segment of the page's path. */
type PageName = 'checkout' | 'receipt';

export const pageTokenParamsSchema = z.object({ token: z.string() });

function createPageToken({ keyring }: Context<'keyring'>, pageName: PageName, id: string): string {
  return `${id}_${keyring.hashText(`${pageName}Page:${id}`).toString('hex', 0, SIGNATURE_BYTES)}`;
}

/** Returns an unguessable path, which opens the record's page without a session. */
export function createPagePath(
  context: Context<'keyring'>,
  pageName: PageName,
  id: string,
): string {
  return `/${pageName}/${createPageToken(context, pageName, id)}`;
}

/** Returns the record's ID, or undefined unless the server issued `token` for this page. */
export function verifyPageToken(
  context: Context<'keyring'>,
  pageName: PageName,
  token: string,
): string | undefined {
  const [id = ''] = token.split('_');
  return areSignaturesEqual(token, createPageToken(context, pageName, id)) ? id : undefined;
}
