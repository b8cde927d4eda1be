import type { ServerResponse } from 'node:http';
import type { DriverConnection } from '@homeward/contracts/doors';
import { DigestSimulator, type SignedRequest } from './digest-simulator';
import { sendXmlStatus } from './isapi-replies';

/** A Hikvision door controller or vehicle barrier. */
export class HikvisionSimulator extends DigestSimulator<DriverConnection<'hikvision'>> {
  protected handleSignedRequest(request: SignedRequest, response: ServerResponse): void {
    if (this.isOpenCommand(request)) {
      this.handleOpenCommand((isAccepted) =>
        sendXmlStatus(response, isAccepted ? 'ok' : 'deviceError'),
      );
    } else if (request.route === 'GET /ISAPI/System/deviceInfo') {
      response.end('<DeviceInfo version="2.0"><model>Simulator</model></DeviceInfo>');
    } else {
      sendXmlStatus(response, 'notSupport');
    }
  }

  private isOpenCommand({ route, body }: SignedRequest): boolean {
    const { deviceKind, channel } = this.connection;
    if (deviceKind === 'barrier') {
      return (
        route === `PUT /ISAPI/Parking/channels/${channel}/barrierGate` &&
        body.includes('<BarrierGate><ctrlMode>open</ctrlMode></BarrierGate>')
      );
    }
    return (
      route === `PUT /ISAPI/AccessControl/RemoteControl/door/${channel}` &&
      body.includes('<RemoteControlDoor><cmd>open</cmd></RemoteControlDoor>')
    );
  }
}
