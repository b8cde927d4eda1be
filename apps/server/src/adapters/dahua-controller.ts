import type { DriverConnection } from '@homeward/contracts/doors';
import { DeviceError } from '../ports/device-error';
import type { DoorController } from '../ports/door-controller';
import { type DeviceRequest, fetchDeviceReply, getCommandResult } from './device-http-client';

async function sendCgiRequest(request: DeviceRequest, successPattern: RegExp): Promise<void> {
  const { statusCode, text } = await fetchDeviceReply(request);
  if (statusCode !== 200 || !successPattern.test(text.trim()))
    throw new DeviceError('rejected', `${request.path} failed with HTTP status ${statusCode}`);
}

export const dahuaController: DoorController<DriverConnection<'dahua'>> = {
  openDoor(connection, deadline) {
    const path = `/cgi-bin/accessControl.cgi?action=openDoor&channel=${connection.channel}&UserID=101&Type=Remote`;
    return getCommandResult(sendCgiRequest({ ...connection, path, deadline }, /^OK$/));
  },

  checkHealth(connection, deadline) {
    const path = '/cgi-bin/magicBox.cgi?action=getSystemInfo';
    return getCommandResult(sendCgiRequest({ ...connection, path, deadline }, /^deviceType=/m));
  },
};
