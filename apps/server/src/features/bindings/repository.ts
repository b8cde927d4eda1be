import type { BindingRole, bindingSchema } from '@homeward/contracts/bindings';
import type { Address } from '@homeward/contracts/compounds';
import { type Insertable, type NotNull, sql, type Updateable } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import type { Bindings, SuspensionCause } from '../../database/schema.generated';
import { BINDING_ADDRESS, BINDING_HAS_FACE_PHOTO, BINDING_HAS_FACE_TERMINAL } from './columns';
import type { BindingLifetime } from './rules';

type UserBindingRow = Omit<z.output<typeof bindingSchema>, 'status'> & BindingLifetime;

export type BindingChanges = Updateable<Bindings>;

export interface ResidentBinding extends BindingLifetime {
  id: string;
  userId: string;
  role: BindingRole;
  compoundId: string;
  compoundName: string;
  timeZone: string;
  unitId: string;
  residenceId: string | null;
  suspensionCause: SuspensionCause | null;
  address: Address;
  endDate: string | null;
  ownerBindingId: string | null;
  ownerUserId: string | null;
}

export function listUserBindings(database: Database, userId: string): Promise<UserBindingRow[]> {
  return database
    .selectFrom('bindings')
    .innerJoin('compounds', 'compounds.id', 'bindings.compoundId')
    .select((eb) => [
      'bindings.id',
      'role',
      'status',
      'staffRoles',
      'canPay',
      'canInviteVisitors',
      'endDate',
      'endsAt',
      'rejectionReason',
      'favoriteDoorId',
      'createdAt',
      'reviewedAt',
      BINDING_ADDRESS.as('address'),
      BINDING_HAS_FACE_PHOTO.as('hasFacePhoto'),
      BINDING_HAS_FACE_TERMINAL.as('hasFaceTerminal'),
      jsonBuildObject({
        id: eb.ref('compounds.id'),
        name: eb.ref('compounds.name'),
        propertyPhoneNumber: eb.ref('compounds.propertyPhoneNumber'),
      }).as('compound'),
    ])
    .where('userId', '=', userId)
    .where('status', '<>', 'removed')
    .orderBy('bindings.id')
    .execute();
}

/** Locks the binding until the transaction ends, so that its status changes one step at a time. */
export function lockResidentBinding(
  database: Database,
  { compoundId, bindingId }: { compoundId: string; bindingId: string },
): Promise<ResidentBinding | undefined> {
  return database
    .selectFrom('bindings')
    .innerJoin('compounds', 'compounds.id', 'bindings.compoundId')
    .leftJoin('bindings as owner', 'owner.id', 'bindings.ownerBindingId')
    .select([
      'bindings.id',
      'bindings.userId',
      'bindings.role',
      'bindings.status',
      'bindings.compoundId',
      'bindings.unitId',
      'bindings.residenceId',
      'bindings.suspensionCause',
      'bindings.endDate',
      'bindings.endsAt',
      'bindings.ownerBindingId',
      'owner.userId as ownerUserId',
      'compounds.name as compoundName',
      'compounds.timeZone',
      BINDING_ADDRESS.as('address'),
    ])
    .where('bindings.id', '=', bindingId)
    .where('bindings.compoundId', '=', compoundId)
    .where('bindings.role', '<>', 'staff')
    .where('bindings.status', '<>', 'removed')
    .$narrowType<{ unitId: NotNull }>()
    .forNoKeyUpdate('bindings')
    .executeTakeFirst();
}

/** Returns undefined when the user already has a pending or approved binding for the room. */
export function insertBinding(
  database: Database,
  binding: Insertable<Bindings>,
): Promise<{ id: string } | undefined> {
  return database
    .insertInto('bindings')
    .values(binding)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
}

export async function updateBinding(
  database: Database,
  bindingId: string,
  changes: BindingChanges,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await database.updateTable('bindings').set(changes).where('id', '=', bindingId).execute();
}

export async function removeRejectedBindings(
  database: Database,
  { userId, compoundId }: { userId: string; compoundId: string },
): Promise<void> {
  await database
    .updateTable('bindings')
    .set({ status: 'removed' })
    .where((eb) => eb.and({ userId, compoundId, status: 'rejected' }))
    .execute();
}

/** Returns each active binding once per end date, so a renewed binding is reminded again. */
export function claimExpiryReminders(
  database: Database,
  { now, endsBefore }: { now: Date; endsBefore: Date },
): Promise<{ bindingId: string; compoundId: string; endDate: string }[]> {
  return database
    .updateTable('bindings')
    .set({ remindedEndDate: sql.ref('endDate') })
    .where('status', '=', 'active')
    .where('endsAt', '>', now)
    .where('endsAt', '<=', endsBefore)
    .whereRef('remindedEndDate', 'is distinct from', 'endDate')
    .returning(['id as bindingId', 'compoundId', 'endDate'])
    .$narrowType<{ endDate: NotNull }>()
    .execute();
}
