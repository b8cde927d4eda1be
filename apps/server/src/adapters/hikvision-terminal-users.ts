import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { z } from 'zod';
import { DeviceError } from '../ports/device-error';
import type { RequestBody } from './device-http-client';
import {
  type IsapiConnection,
  IsapiError,
  isapiIntegerSchema,
  sendIsapiCommand,
  sendIsapiRequest,
  toJsonBody,
} from './isapi-client';

const MAX_USERS_PER_REQUEST = 30;
const MAX_USER_COUNT = 200_000;
/** Keeps a photo well below the terminal's limit of 200 KB. */
const PHOTO_EDGE_PIXELS = 640;
const INVALID_CONTENT_STATUS_CODE = 6;
const USER_EXISTS_CODES = ['employeeNoAlreadyExist', 'deviceUserAlreadyExist'];
/** Despite its name, `blackFD` is the ordinary face library. */
const FACE_LIBRARY = { faceLibType: 'blackFD', FDID: '1' };
/** Bystanders can read the terminal's screen, so every user is named "resident". */
const USER_NAME = '住户';
/** `enable: false` means no expiry. The server decides, so the terminal's clock does not matter. */
const UNLIMITED_VALIDITY = {
  enable: false,
  beginTime: '2000-01-01T00:00:00',
  endTime: '2037-12-31T23:59:59',
  timeType: 'local',
};

const matchCountSchema = z.object({ totalMatches: isapiIntegerSchema.default(0) });

const userPageSchema = z
  .object({
    UserInfoSearch: matchCountSchema.extend({
      UserInfo: z.array(z.object({ employeeNo: z.string() })).default([]),
    }),
  })
  .transform(({ UserInfoSearch }) => ({
    userCount: UserInfoSearch.totalMatches,
    userNumbers: UserInfoSearch.UserInfo.map((user) => user.employeeNo),
  }));

function generateHexId(): string {
  return randomBytes(16).toString('hex');
}

function hasSubStatusCode(error: unknown, subStatusCodes: string[]): boolean {
  return error instanceof IsapiError && subStatusCodes.includes(error.status.subStatusCode);
}

function searchUsers(
  connection: IsapiConnection,
  condition: { searchID: string; searchResultPosition: number; maxResults: number },
): Promise<z.output<typeof userPageSchema>> {
  const path = '/ISAPI/AccessControl/UserInfo/Search?format=json';
  const body = toJsonBody({ UserInfoSearchCond: condition });
  return sendIsapiRequest(connection, { method: 'POST', path, body }, userPageSchema);
}

export async function countUsers(connection: IsapiConnection): Promise<number> {
  const condition = { searchID: generateHexId(), searchResultPosition: 0, maxResults: 1 };
  return (await searchUsers(connection, condition)).userCount;
}

export async function listUserNumbers(connection: IsapiConnection): Promise<string[]> {
  const search = { searchID: generateHexId(), maxResults: MAX_USERS_PER_REQUEST };
  const userNumbers: string[] = [];
  while (userNumbers.length < MAX_USER_COUNT) {
    const searchResultPosition = userNumbers.length;
    const page = await searchUsers(connection, { ...search, searchResultPosition });
    userNumbers.push(...page.userNumbers);
    if (page.userNumbers.length === 0 || userNumbers.length >= page.userCount) return userNumbers;
  }
  throw new DeviceError('rejected', `The terminal lists more than ${MAX_USER_COUNT} users`);
}

async function removeUserBatch(connection: IsapiConnection, userNumbers: string[]): Promise<void> {
  const EmployeeNoList = userNumbers.map((employeeNo) => ({ employeeNo }));
  try {
    await sendIsapiCommand(connection, {
      method: 'PUT',
      path: '/ISAPI/AccessControl/UserInfo/Delete?format=json',
      body: toJsonBody({ UserInfoDelCond: { EmployeeNoList } }),
    });
  } catch (error) {
    if (!hasSubStatusCode(error, ['employeeNoNotExist'])) throw error;
    if (userNumbers.length === 1) return;
    // One unknown user can fail the whole batch.
    for (const userNumber of userNumbers) await removeUserBatch(connection, [userNumber]);
  }
}

export async function removeUsers(
  connection: IsapiConnection,
  userNumbers: string[],
): Promise<void> {
  for (let index = 0; index < userNumbers.length; index += MAX_USERS_PER_REQUEST)
    await removeUserBatch(connection, userNumbers.slice(index, index + MAX_USERS_PER_REQUEST));
}

async function ensureUser(connection: IsapiConnection, userNumber: string): Promise<void> {
  const UserInfo = {
    employeeNo: userNumber,
    name: USER_NAME,
    userType: 'normal',
    doorRight: String(connection.channel),
    RightPlan: [{ doorNo: connection.channel, planTemplateNo: '1' }],
    Valid: UNLIMITED_VALIDITY,
  };
  try {
    await sendIsapiCommand(connection, {
      method: 'POST',
      path: '/ISAPI/AccessControl/UserInfo/Record?format=json',
      body: toJsonBody({ UserInfo }),
    });
  } catch (error) {
    if (!hasSubStatusCode(error, USER_EXISTS_CODES)) throw error;
  }
}

/** `FormData` cannot write the first part, which needs a content type and no file name. */
function buildFaceBody(userNumber: string, jpeg: Buffer): RequestBody {
  const boundary = generateHexId();
  const leadingLines = [
    `--${boundary}`,
    'Content-Disposition: form-data; name="FaceDataRecord"',
    'Content-Type: application/json',
    '',
    JSON.stringify({ ...FACE_LIBRARY, FPID: userNumber }),
    `--${boundary}`,
    'Content-Disposition: form-data; name="img"; filename="face.jpg"',
    'Content-Type: image/jpeg',
  ];
  return {
    contentType: `multipart/form-data; boundary=${boundary}`,
    content: Buffer.concat([
      Buffer.from(`${leadingLines.join('\r\n')}\r\n\r\n`),
      jpeg,
      Buffer.from(`\r\n--${boundary}--\r\n`),
    ]),
  };
}

function isPhotoRefusal(error: unknown): boolean {
  return (
    hasSubStatusCode(error, ['SubpicAnalysisModelingError']) ||
    (error instanceof IsapiError && error.status.statusCode === INVALID_CONTENT_STATUS_CODE)
  );
}

async function uploadFace(
  connection: IsapiConnection,
  userNumber: string,
  jpeg: Buffer,
): Promise<void> {
  const smallJpeg = await sharp(jpeg)
    .resize(PHOTO_EDGE_PIXELS, PHOTO_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
  try {
    await sendIsapiCommand(connection, {
      method: 'PUT',
      path: '/ISAPI/Intelligent/FDLib/FDSetUp?format=json',
      body: buildFaceBody(userNumber, smallJpeg),
    });
  } catch (error) {
    if (!isPhotoRefusal(error)) throw error;
  }
}

async function hasFace(connection: IsapiConnection, userNumber: string): Promise<boolean> {
  const path = '/ISAPI/Intelligent/FDLib/FDSearch?format=json';
  const search = { ...FACE_LIBRARY, FPID: userNumber, searchResultPosition: 0, maxResults: 1 };
  const body = toJsonBody(search);
  const reply = await sendIsapiRequest(
    connection,
    { method: 'POST', path, body },
    matchCountSchema,
  );
  return reply.totalMatches > 0;
}

export async function enrollFace(
  connection: IsapiConnection,
  { userNumber, jpeg }: { userNumber: string; jpeg: Buffer },
): Promise<'enrolled' | 'refused'> {
  await ensureUser(connection, userNumber);
  await uploadFace(connection, userNumber, jpeg);
  if (await hasFace(connection, userNumber)) return 'enrolled';

  await removeUsers(connection, [userNumber]);
  return 'refused';
}
