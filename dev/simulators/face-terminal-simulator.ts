import type { ServerResponse } from 'node:http';
import { z } from 'zod';
import type { SignedRequest } from './digest-simulator';
import { HikvisionSimulator } from './hikvision-simulator';
import { sendJsonReply, sendXmlStatus, type SubStatusCode } from './isapi-replies';
import { LOOPBACK_HOST } from './listen';
import { TerminalUserStore } from './terminal-user-store';

const settingsSchema = z.object({ AcsCfg: z.looseObject({ remoteCheckVerifyMode: z.int() }) });
const decisionSchema = z.object({
  RemoteCheck: z.object({ serialNo: z.int(), checkResult: z.enum(['success', 'failed']) }),
});

/** Undefined when the server's response holds no decision. */
type CheckResult = 'success' | 'failed' | undefined;

/** A Hikvision face terminal. It recognizes nobody itself: the caller names the user. */
export class FaceTerminalSimulator extends HikvisionSimulator {
  readonly users = new TerminalUserStore();
  accessSettings: object = { remoteCheckDoorEnabled: false, voicePrompt: true };
  /** Settings whose writes the firmware accepts and ignores. */
  fixedSettings: object = {};
  maxVerifyMode = 15;
  receiversXml = `<HttpHostNotificationList><HttpHostNotification>
    <id>1</id><url>/</url><ipAddress>0.0.0.0</ipAddress>
  </HttpHostNotification></HttpHostNotificationList>`;

  private eventCount = 0;

  /** Builds a request for a decision, unless `details` say otherwise. */
  buildEvent(eventType: string, details: object, occurredAt = new Date()): object {
    this.eventCount += 1;
    return {
      dateTime: occurredAt.toISOString().replace(/\.\d+Z$/, '+00:00'),
      eventType,
      [eventType]: { serialNo: this.eventCount, currentEvent: true, remoteCheck: true, ...details },
    };
  }

  buildFaceEvent(userNumber: string, details: object = {}, occurredAt?: Date): object {
    const face = { majorEventType: 5, subEventType: 75, employeeNoString: userNumber };
    return this.buildEvent('AccessControllerEvent', { ...face, ...details }, occurredAt);
  }

  /** Posts to the registered receiver's port on loopback, and opens if the server allows it. */
  async sendEvent(event: object): Promise<CheckResult> {
    const [, path, port] = /<url>(.*)<\/url>.*<portNo>(\d+)</s.exec(this.receiversXml) ?? [];
    if (this.behavior === 'offline' || !port) return undefined;

    const body = new FormData();
    body.append('event_log', JSON.stringify(event));
    body.append('Picture', new Blob(['picture'], { type: 'image/jpeg' }), 'picture.jpg');
    const response = await fetch(`http://${LOOPBACK_HOST}:${port}${path}`, {
      method: 'POST',
      body,
    });

    const decision = decisionSchema.safeParse(await response.json()).data?.RemoteCheck;
    if (decision?.checkResult === 'success') this.releaseLock();
    return decision?.checkResult;
  }

  reportFace(userNumber: string): Promise<CheckResult> {
    return this.sendEvent(this.buildFaceEvent(userNumber));
  }

  protected override handleSignedRequest(request: SignedRequest, response: ServerResponse): void {
    const { route, body } = request;
    switch (route) {
      case 'GET /ISAPI/Event/notification/httpHosts':
        return void response.end(this.receiversXml);
      case 'PUT /ISAPI/Event/notification/httpHosts':
        this.receiversXml = body.toString();
        return sendXmlStatus(response, 'ok');
      case 'GET /ISAPI/AccessControl/AcsCfg?format=json':
        return sendJsonReply(response, {
          AcsCfg: { ...this.accessSettings, ...this.fixedSettings },
        });
      case 'PUT /ISAPI/AccessControl/AcsCfg?format=json':
        return sendJsonReply(response, this.storeSettings(body));
      case 'POST /ISAPI/AccessControl/UserInfo/Record?format=json':
        return sendJsonReply(response, this.users.createUser(body));
      case 'PUT /ISAPI/AccessControl/UserInfo/Delete?format=json':
        return sendJsonReply(response, this.users.deleteUsers(body));
      case 'POST /ISAPI/AccessControl/UserInfo/Search?format=json':
        return sendJsonReply(response, this.users.searchUsers(body));
      case 'PUT /ISAPI/Intelligent/FDLib/FDSetUp?format=json':
        return sendJsonReply(response, this.users.storeFace(body));
      case 'POST /ISAPI/Intelligent/FDLib/FDSearch?format=json':
        return sendJsonReply(response, this.users.searchFaces(body));
      default:
        return super.handleSignedRequest(request, response);
    }
  }

  private storeSettings(body: Buffer): SubStatusCode {
    const settings = settingsSchema.parse(JSON.parse(body.toString())).AcsCfg;
    if (settings.remoteCheckVerifyMode > this.maxVerifyMode) return 'badParameters';
    this.accessSettings = settings;
    return 'ok';
  }
}
