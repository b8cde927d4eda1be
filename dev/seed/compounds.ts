import type { DoorKind } from '@homeward/contracts/doors';
import type { ServerContext } from '@homeward/server/context';
import { createDoor } from '@homeward/server/features/doors/service';
import { SIMULATED_CONNECTIONS, type SimulatedDevice } from '../simulators/connections';
import { insertCompound, insertDefaultDoors, insertUnit, type UnitKey } from './records';

const UNIT_NAMES = ['1', '2'];
const FLOOR_COUNT = 16;
const ROOMS_PER_FLOOR = 4;
const ROOM_NUMBERS = Array.from(
  { length: FLOOR_COUNT * ROOMS_PER_FLOOR },
  (_, index) => `${Math.floor(index / ROOMS_PER_FLOOR) + 1}0${(index % ROOMS_PER_FLOOR) + 1}`,
);

export interface DemoCompound {
  compoundId: string;
  getDoorId: (doorName: string) => string;
  /** `address` has the form `6-2-1203`. */
  getRoom: (address: string) => UnitKey & { roomNumber: string };
}

interface CompoundPlan {
  compound: Parameters<typeof insertCompound>[1];
  buildingNames: string[];
  gates: Record<string, DoorKind>;
  facilityDoorNames: string[];
  /** Every other door has an HTTP relay. */
  devicesByDoorName?: Record<string, SimulatedDevice>;
}

export const LAUREL_PLAN: CompoundPlan = {
  compound: {
    name: '桂语兰庭',
    streetAddress: '演示市西湖区桂花路 18 号',
    propertyPhoneNumber: '0571-0000 8800',
    usesHealthCodes: true,
  },
  buildingNames: ['1', '2', '3', '5', '6', '7', '8'],
  gates: { 南门: 'gate', 东门: 'gate', 地库入口: 'vehicleGate' },
  facilityDoorNames: ['会所'],
};

export const RIVERSIDE_PLAN: CompoundPlan = {
  compound: {
    name: '滨江云邸',
    streetAddress: '演示市滨江区望江路 66 号',
    propertyPhoneNumber: '0571-0000 6600',
    requiresFace: true,
    matchesSnapshots: true,
  },
  buildingNames: ['1', '2', '3'],
  gates: { 正门: 'gate', 车库入口: 'vehicleGate' },
  facilityDoorNames: [],
  devicesByDoorName: {
    正门: 'faceTerminal',
    车库入口: 'hikvisionBarrier',
    '1栋1单元门': 'weigeng',
    '1栋2单元门': 'dahua',
    '2栋1单元门': 'faceTerminal',
    '2栋2单元门': 'hikvisionDoor',
  },
};

function getRequired<Value>(values: Map<string, Value>, key: string): Value {
  const value = values.get(key);
  if (value === undefined) throw new Error(`The demo compound has no door or unit ${key}`);
  return value;
}

export async function seedCompound(
  context: ServerContext,
  plan: CompoundPlan,
): Promise<DemoCompound> {
  const compoundId = await insertCompound(context, plan.compound);
  const doorIds = new Map<string, string>();
  const units = new Map<string, UnitKey>();

  async function addDoor(name: string, kind: DoorKind): Promise<string> {
    const connection = SIMULATED_CONNECTIONS[plan.devicesByDoorName?.[name] ?? 'httpRelay'];
    const doorId = await createDoor(context, { compoundId, name, kind, connection });
    doorIds.set(name, doorId);
    return doorId;
  }

  async function addUnit(buildingName: string, unitName: string): Promise<void> {
    const unit = await insertUnit(context, { compoundId, buildingName, unitName });
    const residences = ROOM_NUMBERS.map((roomNumber) => ({ ...unit, roomNumber }));
    await context.database.insertInto('residences').values(residences).execute();
    await insertDefaultDoors(context, unit, [
      await addDoor(`${buildingName}栋${unitName}单元门`, 'door'),
    ]);
    units.set(`${buildingName}-${unitName}`, unit);
  }

  const sharedDoorIds: string[] = [];
  for (const [name, kind] of Object.entries(plan.gates))
    sharedDoorIds.push(await addDoor(name, kind));
  for (const buildingName of plan.buildingNames) {
    for (const unitName of UNIT_NAMES) await addUnit(buildingName, unitName);
  }
  for (const name of plan.facilityDoorNames) sharedDoorIds.push(await addDoor(name, 'door'));
  for (const unit of units.values()) await insertDefaultDoors(context, unit, sharedDoorIds);

  return {
    compoundId,
    getDoorId: (doorName) => getRequired(doorIds, doorName),
    getRoom(address) {
      const [buildingName, unitName, roomNumber = ''] = address.split('-');
      return { ...getRequired(units, `${buildingName}-${unitName}`), roomNumber };
    },
  };
}
