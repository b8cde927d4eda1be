// Each function returns a holder only if it belongs to the door's compound.
import { type NotNull, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';
import type { DB } from '../../database/schema.generated';
import type { ControlledDoor } from '../../ports/door-controller';
import { CONTROLLED_DOOR_COLUMNS } from '../doors/controller-repository';
import { selectStoredHealthCodes } from '../health-codes/repository';
import { resolveHealthCode } from '../health-codes/rules';
import {
  selectIsBindingBlocked,
  selectIsCardBlocked,
  selectIsEntryBlocked,
} from '../person-lists/columns';
import { PASS_DOOR_IDS, selectPasses } from '../visitor-passes/repository';
import type { AllowListHolder, BindingHolder, PassHolder } from './rules';

export interface HolderScope {
  doorId: string;
  now: Date;
}

type BindingHolderRow = BindingHolder & { userId: string; qrKeyVersion: number };

function selectBindingHolders(
  database: Database,
  { doorId, now }: HolderScope,
): SelectQueryBuilder<DB, 'bindings' | 'doors', BindingHolderRow> {
  return database
    .selectFrom('bindings')
    .innerJoin('doors', 'doors.compoundId', 'bindings.compoundId')
    .select([
      sql.lit('binding' as const).as('kind'),
      'bindings.id',
      'userId',
      'bindings.status',
      'bindings.endsAt',
      'qrKeyVersion',
      selectIsBindingBlocked(now).as('isBlocked'),
      sql<boolean>`exists (
        select from effective_binding_doors as granted where granted.binding_id = bindings.id and door_id = doors.id
      )`.as('isDoorGranted'),
    ])
    .where('doors.id', '=', doorId);
}

export function findBindingHolder(
  database: Database,
  scope: HolderScope,
  bindingId: string,
): Promise<BindingHolderRow | undefined> {
  return selectBindingHolders(database, scope)
    .where('bindings.id', '=', bindingId)
    .executeTakeFirst();
}

export async function findHolderWithDoor(
  database: Database,
  scope: HolderScope,
  bindingId: string,
): Promise<{ holder: BindingHolderRow; door: ControlledDoor } | undefined> {
  const row = await selectBindingHolders(database, scope)
    .select(CONTROLLED_DOOR_COLUMNS.filter((column) => column !== 'doors.id'))
    .where('bindings.id', '=', bindingId)
    .where('doors.removedAt', 'is', null)
    .executeTakeFirst();
  return row && { holder: row, door: { ...row, id: scope.doorId } };
}

export async function findHealthCodeHolder(
  database: Database,
  scope: HolderScope,
  bindingId: string,
): Promise<BindingHolderRow | undefined> {
  const row = await selectBindingHolders(database, scope)
    .innerJoin(
      selectStoredHealthCodes(database).where('bindings.id', '=', bindingId).as('code'),
      (join) => join.onTrue(),
    )
    .select([
      'code.isEnabled',
      'code.endDate',
      'code.status as codeStatus',
      'code.endsAt as codeEndsAt',
    ])
    .where('bindings.id', '=', bindingId)
    .executeTakeFirst();
  if (!row) return undefined;
  const storedCode = { ...row, status: row.codeStatus, endsAt: row.codeEndsAt };
  return { ...row, healthCode: resolveHealthCode(storedCode, scope.now) };
}

/** Prefers a verified card to another resident's unverified claim of the same number. */
export async function findCardHolder(
  database: Database,
  scope: HolderScope,
  cardHash: Buffer,
): Promise<BindingHolder | undefined> {
  const row = await selectBindingHolders(database, scope)
    .innerJoin('cards', 'cards.bindingId', 'bindings.id')
    .select(['isVerified', 'isAllowed', selectIsCardBlocked(scope.now).as('isCardBlocked')])
    .where('cardHash', '=', cardHash)
    .orderBy('isVerified', 'desc')
    .executeTakeFirst();
  return row && { ...row, card: row, isBlocked: row.isBlocked || row.isCardBlocked };
}

export async function findPassHolder(
  database: Database,
  { doorId, now }: HolderScope,
  passId: string,
): Promise<PassHolder | undefined> {
  const row = await selectPasses(database, now)
    .innerJoin('doors', 'doors.compoundId', 'bindings.compoundId')
    .select(sql<boolean>`exists (${PASS_DOOR_IDS} and door_id = doors.id)`.as('isDoorGranted'))
    .where('visitorPasses.id', '=', passId)
    .where('doors.id', '=', doorId)
    .executeTakeFirst();
  return row && { ...row, kind: 'visitorPass', isBlocked: row.isHostBlocked };
}

/** An entry has a card or a QR code, never both. */
export function findAllowListHolder(
  database: Database,
  { doorId, now }: HolderScope,
  credential: { entryId: string } | { cardHash: Buffer },
): Promise<AllowListHolder | undefined> {
  return database
    .selectFrom('personEntries')
    .innerJoin('doors', 'doors.compoundId', 'personEntries.compoundId')
    .select([
      sql.lit('allowListEntry' as const).as('kind'),
      'personEntries.id',
      'startsAt',
      'endsAt',
      selectIsEntryBlocked(now).as('isBlocked'),
      sql<boolean>`exists (
        select from person_entry_doors where entry_id = person_entries.id and door_id = doors.id
      )`.as('isDoorGranted'),
    ])
    .where('doors.id', '=', doorId)
    .where(sql<boolean>`list = 'allow' and not person_entries.is_removed`)
    .where((eb) =>
      'entryId' in credential
        ? eb('personEntries.id', '=', credential.entryId).and('cardHash', 'is', null)
        : eb('cardHash', '=', credential.cardHash),
    )
    .$narrowType<{ startsAt: NotNull; endsAt: NotNull }>()
    .executeTakeFirst();
}
