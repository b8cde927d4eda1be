/** Adds a door for the compound's unit and its staff, as an admin does. */
export function addDoor(compound, admin, connection: object, overrides = {}) {
  return admin.post(`${compound.path}/door-settings`, {
    name: '北门',
    kind: 'gate',
    connection,
    unitIds: [compound.unitId],
    isGrantedToStaff: true,
    ...overrides,
  });
}

export async function getDoorSettings(compound, admin, door: { id: string }) {
  return (await admin.get(`${compound.path}/door-settings/${door.id}`)).body;
}

/** Saves the door's current settings with `changes`. */
export async function editDoor(compound, admin, door: { id: string }, changes: object) {
  const settings = await getDoorSettings(compound, admin, door);
  return admin.put(`${compound.path}/door-settings/${door.id}`, { ...settings, ...changes });
}

export function removeDoor(compound, admin, door: { id: string }, body = {}) {
  return admin.post(`${compound.path}/door-settings/${door.id}/remove`, body);
}
