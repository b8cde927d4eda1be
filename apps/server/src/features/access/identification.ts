import type {
  Credential,
  FaceCredential,
  OpenMethod,
  PasswordCredential,
} from '@homeward/contracts/access';
import { parseToken, TOKEN_KINDS, type TokenSubject } from '@homeward/contracts/qr-codes';
import type { Context } from '../../context';
import type { ControlledDoor } from '../../ports/door-controller';
import { hashCardNumber } from '../cards/card-numbers';
import { findApprovedFace } from '../faces/repository';

import { verifyPassword } from '../passwords/attempt-service';
import { isRotatingTokenValid, isStaticTokenValid } from '../qr-codes/tokens';
import {
  findAllowListHolder,
  findBindingHolder,
  findCardHolder,
  findHealthCodeHolder,
  findPassHolder,
  type HolderScope,
} from './holder-repository';
import type { AccessRequest, Holder } from './rules';

type IdentificationContext = Context<'database' | 'clock' | 'keyring' | 'realtimeBus'>;

export interface Identification extends Omit<AccessRequest, 'door'> {
  method: OpenMethod;
}

/** The door at which a credential is presented, and the device or guard that reads it. */
export interface Reader {
  door: ControlledDoor;
  requesterId: string;
}

function getScope({ clock }: IdentificationContext, { door }: Reader): HolderScope {
  return { doorId: door.id, now: clock.now() };
}

async function findRotatingTokenHolder(
  context: IdentificationContext,
  reader: Reader,
  token: string,
  subject: TokenSubject,
): Promise<Holder | undefined> {
  const findHolder =
    subject.kind === TOKEN_KINDS.healthCode ? findHealthCodeHolder : findBindingHolder;
  const holder = await findHolder(context.database, {
    ...getScope(context, reader),
    bindingId: subject.id,
  });
  return holder && isRotatingTokenValid(context, token, subject, holder) ? holder : undefined;
}

async function findTokenHolder(
  context: IdentificationContext,
  reader: Reader,
  token: string,
  subject: TokenSubject,
): Promise<Holder | undefined> {
  const { kind, id } = subject;
  if (kind === TOKEN_KINDS.resident || kind === TOKEN_KINDS.healthCode)
    return findRotatingTokenHolder(context, reader, token, subject);
  if (!isStaticTokenValid(context, token, subject)) return undefined;

  const scope = getScope(context, reader);
  if (kind === TOKEN_KINDS.visitorPass)
    return findPassHolder(context.database, { ...scope, passId: id });
  if (kind === TOKEN_KINDS.allowListEntry)
    return findAllowListHolder(context.database, scope, { entryId: id });
  return undefined;
}

async function identifyByQrCode(
  context: IdentificationContext,
  reader: Reader,
  token: string,
): Promise<Identification> {
  const subject = parseToken(token);
  return {
    method: subject?.kind === TOKEN_KINDS.healthCode ? 'healthCode' : 'qr',
    holder: subject ? await findTokenHolder(context, reader, token, subject) : undefined,
  };
}

async function identifyByPassword(
  context: IdentificationContext,
  reader: Reader,
  credential: PasswordCredential,
): Promise<Identification> {
  const match = await verifyPassword(context, reader, credential);
  if (typeof match === 'string')
    return { method: 'password', holder: undefined, isPasswordSuspended: match === 'suspended' };

  const scope = getScope(context, reader);
  const holder =
    'passId' in match
      ? await findPassHolder(context.database, { ...scope, ...match })
      : await findBindingHolder(context.database, { ...scope, ...match });
  return { method: 'password', holder };
}

async function identifyByCard(
  context: IdentificationContext,
  reader: Reader,
  cardNumber: string,
): Promise<Identification> {
  const scope = getScope(context, reader);
  const cardHash = hashCardNumber(context, reader.door.compoundId, cardNumber);
  const resident = await findCardHolder(context.database, { ...scope, cardHash });
  if (resident?.card?.isVerified) return { method: 'idCard', holder: resident };
  return {
    method: 'idCard',
    holder: (await findAllowListHolder(context.database, scope, { cardHash })) ?? resident,
  };
}

async function identifyByFace(
  context: IdentificationContext,
  reader: Reader,
  { userNumber }: FaceCredential,
): Promise<Identification> {
  const { database } = context;
  const face = userNumber ? await findApprovedFace(database, userNumber) : undefined;
  return {
    method: 'face',
    holder: face && (await findBindingHolder(database, { ...getScope(context, reader), ...face })),
  };
}

/** Verifies a credential and finds its holder. `evaluateAccess` then decides. */
export function identifyCredential(
  context: IdentificationContext,
  reader: Reader,
  credential: Credential | FaceCredential,
): Promise<Identification> {
  switch (credential.kind) {
    case 'qr':
      return identifyByQrCode(context, reader, credential.token);
    case 'password':
      return identifyByPassword(context, reader, credential);
    case 'card':
      return identifyByCard(context, reader, credential.cardNumber);
    case 'face':
      return identifyByFace(context, reader, credential);
  }
}
