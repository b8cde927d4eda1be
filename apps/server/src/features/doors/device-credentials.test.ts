import { runSequentially } from '@homeward/test/repetition';
import { findTablesContaining } from '@homeward/test/server/data-scan';
import { createDeviceDoor, syncTerminals } from '@homeward/test/server/device-factories';
import { createCompound, createStaff, tapDoor } from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';
import { createLogger } from '../../logger';
import { checkDoorHealth } from './health-service';
import { createDoor } from './service';

const logLines = [];
const logger = createLogger('debug', { write: (line) => logLines.push(line) });
const server = await startTestServer({ logger });

describe.each(['faceTerminal', 'dahua'])('a %s that rejects the password', (device) => {
  let compound;
  let door;
  let admin;

  beforeEach(async () => {
    compound = await createCompound(server);
    door = await createDeviceDoor(compound, device);
    admin = await createStaff(compound);
    await door.simulator.setBehavior('unauthorized');
  });

  async function contactDevice() {
    await syncTerminals(server);
    const response = await tapDoor(admin, door);
    await checkDoorHealth(server.context);
    return response;
  }

  it('receives it twice in total', async () => {
    await runSequentially(4, contactDevice);

    expect(door.simulator.authenticationFailureCount).toBe(2);
  });

  it('receives it twice in total when it drives four doors', async () => {
    const { compoundId } = compound;
    await runSequentially(3, (index) => {
      const connection = { ...door.simulator.connection, channel: index + 2 };
      return createDoor(server.context, { compoundId, name: '侧门', kind: 'door', connection });
    });

    await runSequentially(4, () => checkDoorHealth(server.context));

    expect(door.simulator.authenticationFailureCount).toBe(2);
  });

  it('keeps working after failures that are not consecutive', async () => {
    await runSequentially(2, async () => {
      await door.simulator.setBehavior('unauthorized');
      await checkDoorHealth(server.context);
      await door.simulator.setBehavior('normal');
      await checkDoorHealth(server.context);
    });

    expect((await tapDoor(admin, door)).body.result).toBe('ok');
  });

  it('exposes it in no table, log line or response', async () => {
    const { password } = door.simulator.connection.credentials;

    const responses = [
      await contactDevice(),
      await admin.get(`${compound.path}/doors`),
      await admin.get(`${compound.path}/face-terminals`),
    ];

    expect(JSON.stringify([responses, logLines])).not.toContain(password);
    expect(await findTablesContaining(server, password)).toEqual([]);
  });
});
