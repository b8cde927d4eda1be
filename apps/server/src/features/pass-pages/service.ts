import type { Address } from '@homeward/contracts/compounds';
import { parseToken, TOKEN_KINDS } from '@homeward/contracts/qr-codes';
import type { PassStatus } from '@homeward/contracts/visitor-passes';
import type { Context } from '../../context';
import { getStartsAt } from '../compounds/calendar';
import { type CompoundProfile, getCompoundProfile } from '../compounds/repository';
import { hasExpired } from '../person-lists/query-service';
import { findEntryRow } from '../person-lists/repository';
import { createStaticToken, isStaticTokenValid } from '../qr-codes/tokens';
import { findPassRow } from '../visitor-passes/repository';
import { getPassStatus } from '../visitor-passes/rules';
import { getPassCredentials } from '../visitor-passes/service';

type PageContext = Context<'database' | 'clock' | 'keyring' | 'config' | 'realtimeBus'>;

export interface ActivePass {
  holderName: string;
  compound: CompoundProfile;
  qrToken: string;
  startsAt: Date;
  endsAt: Date;
  hasStarted: boolean;
  doorNames: string[];
  /** Absent for a person on the allow list. */
  visit?: { address: Address; password: string; remainingUseCount: number };
}

/** A pass that opens nothing is only its status. */
export type DisplayedPass = ActivePass | Exclude<PassStatus, 'active'> | 'notFound';

async function findVisitorPass(context: PageContext, passId: string): Promise<DisplayedPass> {
  const now = context.clock.now();
  const pass = await findPassRow(context.database, passId, now);
  if (!pass) return 'notFound';
  const status = getPassStatus(pass, now);
  if (status !== 'active') return status;

  const { qrToken, password } = await getPassCredentials(context, pass.id);
  return {
    ...pass,
    holderName: pass.visitorName,
    compound: await getCompoundProfile(context.database, pass.compoundId),
    qrToken,
    hasStarted: now >= pass.startsAt,
    visit: {
      address: pass.address,
      password,
      remainingUseCount: pass.maxUseCount - pass.usedCount,
    },
  };
}

async function findAllowListPass(context: PageContext, entryId: string): Promise<DisplayedPass> {
  const now = context.clock.now();
  const entry = await findEntryRow(context.database, entryId, now);
  if (!entry?.startDate || !entry.endsAt || entry.isBlocked || entry.cardLastFourCharacters)
    return 'revoked';
  if (hasExpired(entry, now)) return 'expired';

  const compound = await getCompoundProfile(context.database, entry.compoundId);
  const startsAt = getStartsAt(entry.startDate, compound.timeZone);
  return {
    holderName: entry.name,
    compound,
    qrToken: createStaticToken(context, { kind: TOKEN_KINDS.allowListEntry, id: entry.id }),
    startsAt,
    endsAt: entry.endsAt,
    hasStarted: now >= startsAt,
    doorNames: entry.doors.map((door) => door.name),
  };
}

export async function findDisplayedPass(
  context: PageContext,
  linkToken: string,
): Promise<DisplayedPass> {
  const subject = parseToken(linkToken);
  if (!subject || !isStaticTokenValid(context, linkToken, subject)) return 'notFound';
  if (subject.kind === TOKEN_KINDS.visitorPassLink) return findVisitorPass(context, subject.id);
  if (subject.kind === TOKEN_KINDS.allowListLink) return findAllowListPass(context, subject.id);
  return 'notFound';
}
