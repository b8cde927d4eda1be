import { createGateUnit } from './credential-factories';
import { createCompound, createResident, createStaff } from './factories';
import { createOffice } from './money-factories';
import type { TestServer } from './test-server';

/** One caller of each kind. `familyMember` lives with `owner`, and may pay and invite visitors. */
export async function createCallers(server: TestServer) {
  const office = await createOffice(server);
  const { compound, admin, owner } = office;
  const callers = {
    anonymous: server.anonymous,
    pendingResident: await createResident(compound, { status: 'pending' }),
    owner,
    familyMember: await createResident(compound, {
      role: 'family',
      ownerBindingId: owner.bindingId,
      canPay: true,
      canInviteVisitors: true,
    }),
    neighbor: await createResident(compound, { roomNumber: '1204' }),
    guard: await createStaff(compound, 'guard'),
    customerService: await createStaff(compound, 'customerService'),
    finance: await createStaff(compound, 'finance'),
    admin,
    otherAdmin: await createStaff(await createCompound(server)),
    gateUnit: await createGateUnit(compound, admin),
  };
  return { office, compound, callers };
}
