import { submitTicket } from './content-factories';
import { blockPerson, createGateUnit, enrollIdCard } from './credential-factories';
import { buildPortrait, submitFacePhoto, uploadPortrait } from './face-factories';
import { createCompound, createResident, createStaff } from './factories';
import type { TestServer } from './test-server';

async function startCall({ compound, admin }) {
  const gateUnit = await createGateUnit(compound, admin);
  const residence = { unitId: compound.unitId, roomNumber: '1203' };
  return { gateUnit, callId: (await gateUnit.post('/gate-unit/calls', { residence })).body.id };
}

/** Each creates a record that the demo data lacks, and returns the IDs that its routes need. */
const RECORD_FACTORIES = {
  '/calls/{callId}': startCall,
  '/cards/{cardId}': async ({ compound, owner }) => ({
    cardId: (await enrollIdCard(compound, owner)).id,
  }),
  '/default-doors/': ({ compound }) => ({ unitIds: compound.unitId }),
  '/face-reviews/{facePhotoId}': async ({ owner }) => ({
    facePhotoId: (await submitFacePhoto(owner)).id,
  }),
  '/emergency-contacts/{contactBindingId}': async ({ compound }) => ({
    contactBindingId: (await createResident(compound)).bindingId,
  }),
  '/staff/{bindingId}': async ({ compound }) => ({
    bindingId: (await createStaff(compound, 'guard')).bindingId,
  }),
  '/tickets/{ticketId}/assignee': async ({ owner, admin }) => ({
    ticketId: (await submitTicket(owner)).body.id,
    assigneeBindingId: admin.bindingId,
  }),
  '/care/consent': async ({ compound, owner, admin }) => {
    await admin.put(`${compound.path}/care-flags/${owner.bindingId}`, { note: '独居' });
    return {};
  },
  '/allow-list/{entryId}': async ({ compound, admin }) => {
    const period = { startDate: '2060-01-08', endDate: '2060-01-31' };
    const entry = { ...period, name: '保洁', note: '每周三', doorIds: [compound.door.id] };
    return { entryId: (await admin.post(`${compound.path}/allow-list`, entry)).body.id };
  },
  '/face-alerts/{alertId}': async ({ compound, admin }) => {
    const gateUnit = await createGateUnit(compound, admin);
    await blockPerson(compound, admin, { photoId: await uploadPortrait(admin, 'teal') });
    await gateUnit.uploadFile('/gate-unit/snapshots', await buildPortrait('teal'));
    return { alertId: (await admin.get(`${compound.path}/face-alerts`)).body.items[0].id };
  },
};

/** Returns the callers and IDs of a new compound, or undefined if the demo data serves `path`. */
export async function createRouteRecords(server: TestServer, path: string) {
  const subpath = Object.keys(RECORD_FACTORIES).find((key) => path.includes(key));
  if (!subpath) return undefined;

  const compound = await createCompound(server, { matchesSnapshots: true });
  const callers = { owner: await createResident(compound), admin: await createStaff(compound) };
  const { gateUnit, ...recordIds } = await RECORD_FACTORIES[subpath]({ compound, ...callers });
  const doorId = compound.door.id;
  return {
    callers: { ...callers, gateUnit },
    fixedIds: {
      compoundId: compound.compoundId,
      bindingId: callers.owner.bindingId,
      doorIds: doorId,
      addedDoorIds: doorId,
      removedDoorIds: doorId,
      ...recordIds,
    },
  };
}
