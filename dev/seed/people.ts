import type { StaffRole } from '@homeward/contracts/bindings';
import type { ServerContext } from '@homeward/server/context';
import { updateUser, upsertUser } from '@homeward/server/features/accounts/repository';
import { findActorByBinding } from '@homeward/server/features/bindings/actor-service';
import { upsertResidence } from '@homeward/server/features/compounds/repository';
import { requireFound } from '@homeward/server/http/api-error';
import type { Actor } from '@homeward/server/http/authorization';
import { addDays, format, subDays, subMinutes } from 'date-fns';
import { type DemoCompound, LAUREL_PLAN } from './compounds';
import { DEMO_ACCOUNTS } from './demo-accounts';
import { generateIdAt, insertResident, insertStaff, type ResidentOptions } from './records';

const NEIGHBOR_NAMES =
  '张伟 刘洋 杨静 黄建国 徐丽娟 朱文博 马晓东 胡雪 郭志明 高欣然 罗振宇 梁慧 宋嘉树 唐婉 韩冬 曹德明 许诺 邓玉华 沈一帆 曾可欣 彭飞 苏晴 蒋文丽 蔡明哲 潘越 袁梦 于海涛 董洁 余光 叶知秋 程功 魏然'.split(
    ' ',
  );

interface Person {
  phoneNumber: string;
  displayName: string;
}

type Room = ReturnType<DemoCompound['getRoom']>;
type DemoResidentOptions = ResidentOptions & { createdAt?: Date; isOnRoster?: boolean };

/** The bindings in the first compound, unless the name says otherwise. */
export type DemoPeople = Record<
  'owner' | 'family' | 'tenant' | 'elder' | StaffRole | 'riversideOwner' | 'riversideAdmin',
  Actor
> & {
  neighbors: Actor[];
};

export function getDateInDays(dayCount: number): string {
  return format(addDays(new Date(), dayCount), 'yyyy-MM-dd');
}

async function ensureUser(
  { database }: ServerContext,
  { phoneNumber, displayName }: Person,
): Promise<string> {
  const userId = await upsertUser(database, { phoneNumber: `+86${phoneNumber}` });
  await updateUser(database, userId, { displayName });
  return userId;
}

async function getActor(context: ServerContext, userId: string, bindingId: string): Promise<Actor> {
  return requireFound(await findActorByBinding(context, userId, bindingId), { bindingId });
}

export async function addResident(
  context: ServerContext,
  person: Person,
  room: Room,
  options: DemoResidentOptions = {},
): Promise<Actor> {
  const {
    createdAt = subDays(new Date(), 200),
    isOnRoster = options.role === undefined,
    ...binding
  } = options;
  if (isOnRoster) {
    const residenceId = await upsertResidence(context.database, room);
    const rosterOwner = {
      residenceId,
      name: person.displayName,
      phoneNumber: `+86${person.phoneNumber}`,
    };
    await context.database.insertInto('rosterOwners').values(rosterOwner).execute();
  }

  const userId = await ensureUser(context, person);
  const id = options.createdAt && (await generateIdAt(context, options.createdAt));
  const { bindingId } = await insertResident(context, {
    ...room,
    ...binding,
    id,
    userId,
    createdAt,
  });
  return getActor(context, userId, bindingId);
}

async function addStaff(
  context: ServerContext,
  { compoundId }: DemoCompound,
  staffRole: StaffRole,
): Promise<Actor> {
  const userId = await ensureUser(context, DEMO_ACCOUNTS[staffRole]);
  return getActor(
    context,
    userId,
    await insertStaff(context, { compoundId, userId, staffRoles: [staffRole] }),
  );
}

async function addNeighbors(context: ServerContext, laurel: DemoCompound): Promise<Actor[]> {
  const { buildingNames } = LAUREL_PLAN;
  const neighbors: Actor[] = [];
  for (const [index, displayName] of NEIGHBOR_NAMES.entries()) {
    const address = `${buildingNames[index % buildingNames.length]}-${(index % 2) + 1}-${(index % 15) + 1}04`;
    neighbors.push(
      await addResident(
        context,
        { displayName, phoneNumber: `13800000${100 + index}` },
        laurel.getRoom(address),
      ),
    );
  }
  return neighbors;
}

async function addInactiveBindings(context: ServerContext, laurel: DemoCompound): Promise<void> {
  function applyMinutesAgo(minuteCount: number): DemoResidentOptions {
    return { status: 'pending', createdAt: subMinutes(new Date(), minuteCount) };
  }
  const { pending, rejected, suspended, expired } = DEMO_ACCOUNTS;

  await addResident(context, pending, laurel.getRoom('3-1-802'), applyMinutesAgo(95));
  await addResident(
    context,
    { displayName: '陆嘉铭', phoneNumber: '13800000021' },
    laurel.getRoom('1-1-104'),
    { ...applyMinutesAgo(50), role: 'tenant' },
  );
  await addResident(
    context,
    { displayName: '欧阳文静', phoneNumber: '13800000022' },
    laurel.getRoom('8-2-1801'),
    { ...applyMinutesAgo(12), isOnRoster: false },
  );
  await addResident(context, rejected, laurel.getRoom('2-2-501'), {
    ...applyMinutesAgo(300),
    status: 'rejected',
    rejectionReason: '与登记的业主信息不一致，请带上房产证到物业前台办理。',
    isOnRoster: false,
  });
  await addResident(context, suspended, laurel.getRoom('5-1-302'), {
    role: 'tenant',
    status: 'suspended',
    endDate: getDateInDays(90),
  });
  await addResident(context, expired, laurel.getRoom('7-2-1101'), {
    role: 'tenant',
    endDate: getDateInDays(-3),
  });
}

export async function seedPeople(
  context: ServerContext,
  laurel: DemoCompound,
  riverside: DemoCompound,
): Promise<DemoPeople> {
  const neighbors = await addNeighbors(context, laurel);
  await addInactiveBindings(context, laurel);

  const home = laurel.getRoom('6-2-1203');
  const owner = await addResident(context, DEMO_ACCOUNTS.owner, home);
  const member = { ownerBindingId: owner.bindingId, canInviteVisitors: true };
  await insertStaff(context, {
    compoundId: riverside.compoundId,
    userId: await ensureUser(context, { displayName: '鲁建军', phoneNumber: '13800088001' }),
    staffRoles: ['finance'],
  });

  return {
    neighbors,
    owner,
    family: await addResident(context, DEMO_ACCOUNTS.family, home, {
      ...member,
      role: 'family',
      canPay: true,
    }),
    tenant: await addResident(context, DEMO_ACCOUNTS.tenant, home, {
      ...member,
      role: 'tenant',
      endDate: getDateInDays(175),
    }),
    elder: await addResident(context, DEMO_ACCOUNTS.elder, laurel.getRoom('1-1-201')),
    riversideOwner: await addResident(context, DEMO_ACCOUNTS.owner, riverside.getRoom('2-1-602')),
    guard: await addStaff(context, laurel, 'guard'),
    customerService: await addStaff(context, laurel, 'customerService'),
    finance: await addStaff(context, laurel, 'finance'),
    admin: await addStaff(context, laurel, 'admin'),
    riversideAdmin: await addStaff(context, riverside, 'admin'),
  };
}
