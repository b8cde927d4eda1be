import { LOOPBACK_HOST } from '../../dev/simulators/listen';

/**
 * Tests and adds a gate for every unit, then returns to the Console. `phone` is an admin's, and a
 * relay listens on `port`.
 */
export async function addRelayDoor(phone, { name, port }: { name: string; port: number }) {
  await phone.openPath('/door-settings');
  await phone.tapButton('doorSettings.add');
  await phone.fillField('doorSettings.name', name);
  await phone.fillField('doorSettings.host', LOOPBACK_HOST);
  await phone.fillField('doorSettings.port', String(port));
  await phone.tapButton('doorSettings.test');
  await phone.waitForText('doorSettings.health.reachable');
  await phone.getControl('checkbox', 'defaultDoors.allUnits').click();
  await phone.tapButton('common.save');
  await phone.waitForText('doorSettings.added', { name });
  await phone.openPath('/console');
}
