import { isIPv4 } from 'node:net';
import { z } from 'zod';
import { DeviceError } from '../ports/device-error';
import type { TerminalSetup } from '../ports/face-terminal';
import {
  type IsapiConnection,
  IsapiError,
  type IsapiRequest,
  sendIsapiCommand,
  sendIsapiRequest,
  toJsonBody,
  toXmlBody,
} from './isapi-client';

const RECEIVERS_PATH = '/ISAPI/Event/notification/httpHosts';
const ACCESS_SETTINGS_PATH = '/ISAPI/AccessControl/AcsCfg?format=json';
const UNSET_ADDRESSES: unknown[] = [undefined, '', '0.0.0.0'];

/** Without any one of these, the terminal could open for a face without asking the server. */
const REQUIRED_SETTINGS = {
  remoteCheckDoorEnabled: true,
  checkChannelType: 'ISAPIListen',
  remoteCheckWithISAPIListen: 'sync',
  offlineDevCheckOpenDoorEnabled: false,
};

/** Cards and QR codes are not stored on the terminal, so it must not check them itself. */
const PREFERRED_SETTINGS = { ...REQUIRED_SETTINGS, needDeviceCheck: false, remoteCheckTimeout: 5 };

/** The bits are: 1 a face with an ID card, 2 a face, 4 a card and 8 a QR code. */
const VERIFY_MODES = { face: 0b0010, allExceptQrCode: 0b0111, all: 0b1111 };

const settingsSchema = z.record(z.string(), z.unknown());
type Settings = z.infer<typeof settingsSchema>;

const accessSettingsSchema = z
  .object({ AcsCfg: settingsSchema })
  .transform((reply) => reply.AcsCfg);

const receiverListSchema = z.object({
  HttpHostNotificationList: z.union([
    z.literal('').transform(() => []),
    z
      .object({ HttpHostNotification: z.union([settingsSchema, z.array(settingsSchema)]) })
      .transform((list) => [list.HttpHostNotification].flat()),
  ]),
});

function includesSettings(settings: Settings, expectedSettings: Settings): boolean {
  return Object.entries(expectedSettings).every(([name, value]) => settings[name] === value);
}

function includesVerifyMode({ remoteCheckVerifyMode }: Settings, verifyMode: number): boolean {
  return (Number(remoteCheckVerifyMode) & verifyMode) === verifyMode;
}

/** Firmware refuses or ignores values that it lacks, so the caller reads the settings back. */
async function writeSettings(connection: IsapiConnection, request: IsapiRequest): Promise<void> {
  try {
    await sendIsapiCommand(connection, { ...request, method: 'PUT' });
  } catch (error) {
    if (!(error instanceof IsapiError)) throw error;
  }
}

async function listReceivers(connection: IsapiConnection): Promise<Settings[]> {
  const reply = await sendIsapiRequest(connection, { path: RECEIVERS_PATH }, receiverListSchema);
  return reply.HttpHostNotificationList.filter(({ ipAddress, hostName }) =>
    [ipAddress, hostName].some((address) => !UNSET_ADDRESSES.includes(address)),
  );
}

function buildReceiver({ protocol, hostname, port, pathname }: URL): Settings {
  const isSecure = protocol === 'https:';
  return {
    id: '1',
    url: pathname,
    protocolType: isSecure ? 'HTTPS' : 'HTTP',
    parameterFormatType: 'JSON',
    ...(isIPv4(hostname)
      ? { addressingFormatType: 'ipaddress', ipAddress: hostname }
      : { addressingFormatType: 'hostname', hostName: hostname }),
    portNo: port || (isSecure ? '443' : '80'),
    httpAuthenticationMethod: 'none',
  };
}

async function registerReceiver(
  connection: IsapiConnection,
  eventUrl: URL,
): Promise<TerminalSetup> {
  const receiver = buildReceiver(eventUrl);
  const ownPathPrefix = new URL('.', eventUrl).pathname;
  const currentReceivers = await listReceivers(connection);
  if (currentReceivers.some(({ url }) => !String(url).startsWith(ownPathPrefix)))
    return 'receiverInUse';
  if (currentReceivers.some((current) => includesSettings(current, receiver))) return 'ready';

  await writeSettings(connection, {
    path: RECEIVERS_PATH,
    body: toXmlBody({ HttpHostNotificationList: { HttpHostNotification: receiver } }),
  });
  const newReceivers = await listReceivers(connection);
  return newReceivers.some(({ url }) => url === receiver.url) ? 'ready' : 'remoteCheckIgnored';
}

function readAccessSettings(connection: IsapiConnection): Promise<Settings> {
  return sendIsapiRequest(connection, { path: ACCESS_SETTINGS_PATH }, accessSettingsSchema);
}

async function enableRemoteCheck(connection: IsapiConnection): Promise<TerminalSetup> {
  let settings = await readAccessSettings(connection);
  for (const remoteCheckVerifyMode of [VERIFY_MODES.all, VERIFY_MODES.allExceptQrCode]) {
    const isConfigured =
      includesSettings(settings, PREFERRED_SETTINGS) &&
      includesVerifyMode(settings, VERIFY_MODES.allExceptQrCode);
    if (isConfigured) break;

    await writeSettings(connection, {
      path: ACCESS_SETTINGS_PATH,
      body: toJsonBody({ AcsCfg: { ...settings, ...PREFERRED_SETTINGS, remoteCheckVerifyMode } }),
    });
    settings = await readAccessSettings(connection);
  }

  const isSafe =
    includesSettings(settings, REQUIRED_SETTINGS) &&
    includesVerifyMode(settings, VERIFY_MODES.face);
  return isSafe ? 'ready' : 'remoteCheckIgnored';
}

export async function applySettings(
  connection: IsapiConnection,
  eventUrl: URL,
): Promise<TerminalSetup> {
  try {
    const receiverSetup = await registerReceiver(connection, eventUrl);
    return receiverSetup === 'ready' ? await enableRemoteCheck(connection) : receiverSetup;
  } catch (error) {
    if (error instanceof DeviceError && error.failure === 'unsupported')
      return 'remoteCheckIgnored';
    throw error;
  }
}
