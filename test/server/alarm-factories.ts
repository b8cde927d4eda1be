import { randomUUID } from 'node:crypto';
import { applyMapPlan, toCoordinates } from '../../dev/seed/maps';
import { insertUnit } from '../../dev/seed/records';
import { createCompound } from './factories';
import type { TestServer } from './test-server';

export { toCoordinates };

export function buildPosition(eastMeters: number, northMeters: number) {
  return { ...toCoordinates([eastMeters, northMeters]), accuracyMeters: 8 };
}

/** Its fence is an L: a 200 m square without the north-east quarter. */
export async function createMappedCompound(server: TestServer) {
  const compound = await createCompound(server);
  const { compoundId } = compound;
  await insertUnit(server.context, { compoundId, buildingName: '7', unitName: '1' });
  await applyMapPlan(server.database, compoundId, {
    fence: [
      [0, 0],
      [200, 0],
      [200, 100],
      [100, 100],
      [100, 200],
      [0, 200],
    ],
    buildings: { 6: [50, 50], 7: [150, 50] },
    doors: { 南门: [100, 0] },
  });
  return compound;
}

export async function raiseAlarm(sender, overrides = {}) {
  const response = await sender.post(`${sender.path}/alarms`, {
    requestId: randomUUID(),
    type: 'other',
    ...overrides,
  });
  return response.body;
}

export function selectContact(resident, contact, isSelected = true) {
  return resident.put(`${resident.path}/emergency-contacts/${contact.bindingId}`, { isSelected });
}
