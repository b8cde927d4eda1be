import { isDeepStrictEqual } from 'node:util';
import { tzOffset } from '@date-fns/tz';
import {
  type CompoundSettings,
  compoundSettingsSchema,
} from '@homeward/contracts/compound-settings';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { publishToCompound } from '../../realtime/realtime-bus';
import { upsertUser } from '../accounts/repository';
import { recordAuditEntry } from '../audit-log/service';
import { insertBinding } from '../bindings/repository';
import { type CompoundProfile, lockCompound } from '../compounds/repository';
import {
  getSettings,
  hasTimeZone,
  insertCompound,
  listCompounds,
  updateCompound,
} from './repository';

type SettingsContext = Context<'database' | 'clock' | 'realtimeBus'>;

/** Both PostgreSQL and Node convert dates, so both must know the name. */
async function requireTimeZone(
  { database, clock }: SettingsContext,
  timeZone: string,
): Promise<void> {
  if ((await hasTimeZone(database, timeZone)) && !Number.isNaN(tzOffset(timeZone, clock.now())))
    return;
  throw new ApiError(
    'invalidRequest',
    `timeZone must be an IANA name such as Asia/Shanghai, received ${timeZone}`,
  );
}

/** Creates a compound with its first admin, and returns its ID. */
export function createCompound(
  context: SettingsContext,
  compound: CompoundProfile & { deviceSubnets: string[] },
  adminPhoneNumber: string,
): Promise<string> {
  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    await requireTimeZone(transaction, compound.timeZone);
    const duplicate = (await listCompounds(database)).find(
      ({ name, streetAddress }) =>
        name === compound.name && streetAddress === compound.streetAddress,
    );
    if (duplicate) throw new Error(`Compound ${duplicate.id} already has this name and address`);

    const { id: compoundId } = await insertCompound(database, compound);
    await insertBinding(database, {
      compoundId,
      userId: await upsertUser(database, { phoneNumber: adminPhoneNumber }),
      role: 'staff',
      staffRoles: ['admin'],
      status: 'active',
      createdAt: clock.now(),
    });
    return compoundId;
  });
}

/** The trigger `time_zone_changed` moves the instants at which stored dates start and end. */
export function changeSettings(
  context: SettingsContext,
  admin: Actor,
  settings: CompoundSettings,
): Promise<void> {
  const { compoundId } = admin;
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    await lockCompound(database, compoundId);
    const previousSettings = await getSettings(database, compoundId);
    const changes = compoundSettingsSchema
      .keyof()
      .options.map((setting) => ({
        setting,
        from: previousSettings[setting],
        to: settings[setting],
      }))
      .filter(({ from, to }) => !isDeepStrictEqual(from, to));
    if (changes.length === 0) return;

    if (settings.timeZone !== previousSettings.timeZone)
      await requireTimeZone(transaction, settings.timeZone);
    await updateCompound(database, compoundId, settings);
    await recordAuditEntry(transaction, admin, {
      action: 'compoundSettingsChanged',
      subjectId: compoundId,
      details: { changes },
    });
    publishToCompound(
      transaction,
      compoundId,
      'compoundSettings',
      'bindings',
      'credentials',
      'bills',
    );
  });
}
