import type { Page, PageQuery } from '@homeward/contracts/common';
import { TOKEN_KINDS } from '@homeward/contracts/qr-codes';
import type {
  passRequestSchema,
  VisitorPassDetail,
  visitorPassDetailSchema,
  visitorPassSchema,
} from '@homeward/contracts/visitor-passes';
import { addDays, hoursToMilliseconds } from 'date-fns';
import type { z } from 'zod';
import type { Context } from '../../context';
import { mapPage } from '../../database/pagination';
import { ApiError, requireFound } from '../../http/api-error';
import type { Resident } from '../../http/authorization';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { requireLockedBinding } from '../bindings/service';
import { requireGrantedDoors } from '../doors/service';
import { findPassword, issuePassword } from '../passwords/service';
import { requireNotBlocked } from '../person-lists/query-service';
import { createPassUrl, createStaticToken } from '../qr-codes/tokens';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service';
import { createOnce } from '../submissions/service';
import { listEntries } from './entry-repository';
import {
  findPassRow,
  insertPass,
  listPassRows,
  listUnexpiredPasses,
  markPassRevoked,
} from './repository';
import { getPassStatus } from './rules';

/** Each active pass adds a password that a guess at the residence can hit. */
const MAX_ACTIVE_PASS_COUNT = 20;
const MAX_DAYS_UNTIL_START = 30;

const PASS_LIMIT: RateLimit = {
  name: 'passesPerDay',
  maxHitCount: 100,
  windowMs: hoursToMilliseconds(24),
  errorCode: 'tooManyRequests',
};

type PassContext = Context<'database' | 'clock' | 'keyring' | 'config' | 'realtimeBus'>;

async function requireCapacity(transaction: PassContext, bindingId: string): Promise<void> {
  const now = transaction.clock.now();
  const passes = await listUnexpiredPasses(transaction.database, bindingId, now);
  if (
    passes.filter((pass) => getPassStatus(pass, now) === 'active').length >= MAX_ACTIVE_PASS_COUNT
  ) {
    throw new ApiError(
      'tooManyPasses',
      `A binding can have ${MAX_ACTIVE_PASS_COUNT} active passes`,
    );
  }
  await consumeRateLimit(transaction, PASS_LIMIT, bindingId);
}

export async function createPass(
  context: PassContext,
  host: Resident,
  request: z.output<typeof passRequestSchema>,
): Promise<{ id: string }> {
  const { doorIds, requestId, ...pass } = request;
  const { bindingId } = host;
  const now = context.clock.now();
  if (!host.canInviteVisitors)
    throw new ApiError('forbidden', `Binding ${bindingId} lacks canInviteVisitors`);
  if (pass.endsAt <= now || pass.startsAt > addDays(now, MAX_DAYS_UNTIL_START)) {
    throw new ApiError(
      'passPeriodInvalid',
      `endsAt must be in the future, and startsAt within ${MAX_DAYS_UNTIL_START} days`,
    );
  }
  await requireNotBlocked(context, bindingId);
  await requireGrantedDoors(context, bindingId, doorIds);

  return createOnce(context, host, request, async (transaction, passId) => {
    await requireLockedBinding(transaction, host);
    await requireCapacity(transaction, bindingId);
    await insertPass(transaction.database, { ...pass, id: passId, bindingId }, doorIds);
    await issuePassword(transaction, host.residenceId, { passId });
    publishDataChanged(transaction, [host.userId], ['visitorPasses']);
  });
}

export async function listPasses(
  { database, clock }: PassContext,
  bindingId: string,
  pageQuery: PageQuery,
): Promise<Page<z.output<typeof visitorPassSchema>>> {
  const now = clock.now();
  return mapPage(await listPassRows(database, bindingId, pageQuery, now), (pass) => ({
    ...pass,
    status: getPassStatus(pass, now),
  }));
}

export async function getPassCredentials(
  context: PassContext,
  passId: string,
): Promise<NonNullable<VisitorPassDetail['credentials']>> {
  return {
    qrToken: createStaticToken(context, { kind: TOKEN_KINDS.visitorPass, id: passId }),
    password: requireFound(await findPassword(context, { passId }), { passId }),
    url: createPassUrl(context, { kind: TOKEN_KINDS.visitorPassLink, id: passId }),
  };
}

export async function getPass(
  context: PassContext,
  key: { bindingId: string; passId: string },
): Promise<z.output<typeof visitorPassDetailSchema>> {
  const now = context.clock.now();
  const row = await findPassRow(context.database, key.passId, now);
  const pass = requireFound(row?.bindingId === key.bindingId ? row : undefined, key);
  const status = getPassStatus(pass, now);
  return {
    ...pass,
    status,
    credentials: status === 'active' ? await getPassCredentials(context, pass.id) : null,
    entries: await listEntries(context.database, pass.id),
  };
}

export async function revokePass(
  context: PassContext,
  { bindingId, userId }: Resident,
  passId: string,
): Promise<void> {
  requireFound(await markPassRevoked(context.database, { bindingId, passId }), { passId });
  publishDataChanged(context, [userId], ['visitorPasses']);
}
