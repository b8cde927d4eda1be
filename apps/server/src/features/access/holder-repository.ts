// Each function returns a holder only if it belongs to the door's compound.
import { type NotNull, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';
import { type GetParameter, precompileQuery } from '../../database/precompiled-query';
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
type BindingScope = HolderScope & { bindingId: string };
type CardScope = HolderScope & { cardHash: Buffer };
type PassScope = HolderScope & { passId: string };

type BindingHolderRow = BindingHolder & { userId: string; qrKeyVersion: number };

function selectBindingHolders(
  database: Database,
  getParameter: GetParameter<HolderScope>,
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
      selectIsBindingBlocked(getParameter('now')).as('isBlocked'),
      sql<boolean>`exists (
        select from effective_binding_doors as granted where granted.binding_id = bindings.id and door_id = doors.id
      )`.as('isDoorGranted'),
    ])
    .where('doors.id', '=', getParameter('doorId'));
}

export const findBindingHolder = precompileQuery(
  (database, getParameter: GetParameter<BindingScope>) =>
    selectBindingHolders(database, getParameter).where(
      'bindings.id',
      '=',
      getParameter('bindingId'),
    ),
);

const findHolderAndDoorRow = precompileQuery((database, getParameter: GetParameter<BindingScope>) =>
  selectBindingHolders(database, getParameter)
    .select(CONTROLLED_DOOR_COLUMNS.filter((column) => column !== 'doors.id'))
    .where('bindings.id', '=', getParameter('bindingId'))
    .where('doors.removedAt', 'is', null),
);

export async function findHolderWithDoor(
  database: Database,
  scope: BindingScope,
): Promise<{ holder: BindingHolderRow; door: ControlledDoor } | undefined> {
  const row = await findHolderAndDoorRow(database, scope);
  return row && { holder: row, door: { ...row, id: scope.doorId } };
}

const findHealthCodeRow = precompileQuery((database, getParameter: GetParameter<BindingScope>) => {
  const bindingId = getParameter('bindingId');
  return selectBindingHolders(database, getParameter)
    .crossJoin(selectStoredHealthCodes(database).where('bindings.id', '=', bindingId).as('code'))
    .select([
      'code.isEnabled',
      'code.endDate',
      'code.status as codeStatus',
      'code.endsAt as codeEndsAt',
    ])
    .where('bindings.id', '=', bindingId);
});

export async function findHealthCodeHolder(
  database: Database,
  scope: BindingScope,
): Promise<BindingHolderRow | undefined> {
  const row = await findHealthCodeRow(database, scope);
  if (!row) return undefined;

  const storedCode = { ...row, status: row.codeStatus, endsAt: row.codeEndsAt };
  return { ...row, healthCode: resolveHealthCode(storedCode, scope.now) };
}

const findCardRow = precompileQuery((database, getParameter: GetParameter<CardScope>) =>
  selectBindingHolders(database, getParameter)
    .innerJoin('cards', 'cards.bindingId', 'bindings.id')
    .select([
      'isVerified',
      'isAllowed',
      selectIsCardBlocked(getParameter('now')).as('isCardBlocked'),
    ])
    .where('cardHash', '=', getParameter('cardHash'))
    .orderBy('isVerified', 'desc'),
);

/** Prefers a verified card to another resident's unverified claim of the same number. */
export async function findCardHolder(
  database: Database,
  scope: CardScope,
): Promise<BindingHolder | undefined> {
  const row = await findCardRow(database, scope);
  return row && { ...row, card: row, isBlocked: row.isBlocked || row.isCardBlocked };
}

const findPassRow = precompileQuery((database, getParameter: GetParameter<PassScope>) =>
  selectPasses(database, getParameter('now'))
    .innerJoin('doors', 'doors.compoundId', 'bindings.compoundId')
    .select(sql<boolean>`exists (${PASS_DOOR_IDS} and door_id = doors.id)`.as('isDoorGranted'))
    .where('visitorPasses.id', '=', getParameter('passId'))
    .where('doors.id', '=', getParameter('doorId')),
);

export async function findPassHolder(
  database: Database,
  scope: PassScope,
): Promise<PassHolder | undefined> {
  const row = await findPassRow(database, scope);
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
