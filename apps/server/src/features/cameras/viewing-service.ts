import { hasStaffRole } from '@homeward/contracts/bindings';
import { STREAM_TOKEN_LIFETIME_MS } from '@homeward/contracts/cameras';
import type { Context } from '../../context';
import { areSignaturesEqual } from '../../crypto/signatures';
import { ApiError, requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { recordAuditEntry } from '../audit-log/service';
import { findActorByBinding } from '../bindings/actor-service';
import { findCamera } from './repository';

/** The viewer's user ID and binding ID, the expiry in epoch milliseconds, and the signature. */
const STREAM_TOKEN_PATTERN = /^(([\w-]{36})\.([\w-]{36})\.(\d+))\.([0-9a-f]{64})$/;

type ViewingContext = Context<'database' | 'clock' | 'keyring'>;

function signClaims({ keyring }: ViewingContext, cameraId: string, claims: string): string {
  return keyring.hashText(`streamToken:${cameraId}:${claims}`).toString('hex');
}

function createStreamToken(context: ViewingContext, viewer: Actor, cameraId: string): string {
  const claims = [
    viewer.userId,
    viewer.bindingId,
    context.clock.now().getTime() + STREAM_TOKEN_LIFETIME_MS,
  ].join('.');
  return `${claims}.${signClaims(context, cameraId, claims)}`;
}

/** Reads the viewer's role each time, so playback stops when the role is taken away. */
export async function isStreamTokenValid(
  context: ViewingContext,
  cameraId: string,
  token: string,
): Promise<boolean> {
  const [, claims, userId, bindingId, expiryTime, signature] =
    STREAM_TOKEN_PATTERN.exec(token) ?? [];
  if (!claims || !userId || !bindingId || !signature) return false;
  if (!areSignaturesEqual(signature, signClaims(context, cameraId, claims))) return false;
  if (Number(expiryTime) <= context.clock.now().getTime()) return false;

  const viewer = await findActorByBinding(context, userId, bindingId);
  return viewer?.status === 'active' && hasStaffRole(viewer.staffRoles, 'guard');
}

export async function openCameraView(
  context: ViewingContext & Context<'cameraGateway' | 'logger'>,
  viewer: Actor,
  cameraId: string,
): Promise<{ playlistUrl: string }> {
  const { cameraGateway, keyring, logger } = context;
  const key = { compoundId: viewer.compoundId, cameraId };
  const camera = requireFound(await findCamera(context.database, key), key);
  if (!cameraGateway)
    throw new ApiError('cameraGatewayNotConfigured', 'MEDIAMTX_API_URL is not set');

  const streamUrl = keyring.decryptBytes(camera.encryptedStreamUrl).toString();
  const playlistUrl = await cameraGateway
    .openStream({ cameraId, streamUrl, token: createStreamToken(context, viewer, cameraId) })
    .catch((error: unknown) => {
      logger.error({ err: error }, 'The camera gateway failed');
      throw new ApiError(
        'cameraGatewayUnavailable',
        `The gateway could not open cameraId ${cameraId}`,
      );
    });
  await recordAuditEntry(context, viewer, { action: 'cameraViewed', subjectId: cameraId });
  return { playlistUrl };
}
