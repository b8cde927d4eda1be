import type { ServerResponse } from 'node:http';
import type { DriverConnection } from '@homeward/contracts/doors';
import { DigestSimulator, type SignedRequest } from './digest-simulator';

export class DahuaSimulator extends DigestSimulator<DriverConnection<'dahua'>> {
  protected handleSignedRequest({ route }: SignedRequest, response: ServerResponse): void {
    const openRoute = `GET /cgi-bin/accessControl.cgi?action=openDoor&channel=${this.connection.channel}&`;
    if (route.startsWith(openRoute))
      this.handleOpenCommand((isAccepted) => response.end(isAccepted ? 'OK\r\n' : 'Error\r\n'));
    else if (route === 'GET /cgi-bin/magicBox.cgi?action=getSystemInfo')
      response.end('deviceType=Simulator\r\nhardwareVersion=1.00\r\nserialNumber=0\r\n');
    else response.writeHead(404).end();
  }
}
