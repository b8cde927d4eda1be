import { z } from 'zod';
import type { DoorController } from '../ports/door-controller';
import { getCommandResult } from './device-http-client';
import {
  type IsapiConnection,
  type IsapiRequest,
  sendIsapiCommand,
  sendIsapiRequest,
  toXmlBody,
} from './isapi-client';

const deviceInfoSchema = z.object({ DeviceInfo: z.object({}) });

function buildOpenRequest({ deviceKind, channel }: IsapiConnection): IsapiRequest {
  if (deviceKind === 'barrier') {
    return {
      method: 'PUT',
      path: `/ISAPI/Parking/channels/${channel}/barrierGate`,
      body: toXmlBody({ BarrierGate: { ctrlMode: 'open' } }),
    };
  }
  return {
    method: 'PUT',
    path: `/ISAPI/AccessControl/RemoteControl/door/${channel}`,
    body: toXmlBody({ RemoteControlDoor: { cmd: 'open' } }),
  };
}

export const hikvisionController: DoorController<IsapiConnection> = {
  openDoor: (connection, deadline) =>
    getCommandResult(sendIsapiCommand(connection, { ...buildOpenRequest(connection), deadline })),

  checkHealth(connection, deadline) {
    const request = { path: '/ISAPI/System/deviceInfo', deadline };
    return getCommandResult(sendIsapiRequest(connection, request, deviceInfoSchema));
  },
};
