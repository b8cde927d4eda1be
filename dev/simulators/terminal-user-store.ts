import { z } from 'zod';
import type { SubStatusCode } from './isapi-replies';

const MAX_PHOTO_BYTES = 200 * 1024;
/** The JSON part comes first and has no file name. */
const FACE_UPLOAD_PATTERN =
  /name="FaceDataRecord"\r\nContent-Type: application\/json\r\n\r\n(.*?)\r\n--.*?name="img"; filename=.*?\r\n\r\n(.*)\r\n--/s;

const userSchema = z.object({ employeeNo: z.string().max(32) });
const recordSchema = z.object({ UserInfo: userSchema.extend({ Valid: z.object({}) }) });
const deletionSchema = z.object({
  UserInfoDelCond: z.object({ EmployeeNoList: z.array(userSchema).min(1) }),
});
const searchSchema = z.object({
  UserInfoSearchCond: z.object({
    searchID: z.string(),
    searchResultPosition: z.int(),
    maxResults: z.int().max(30),
  }),
});
const faceSchema = z.object({
  faceLibType: z.literal('blackFD'),
  FDID: z.literal('1'),
  FPID: z.string(),
});

/** A face terminal's users. Each method takes a request's body and returns the reply. */
export class TerminalUserStore {
  /** Null for a user without a face. */
  readonly photosByUserNumber = new Map<string, Buffer | null>();
  refusesPhotos = false;

  get userNumbers(): string[] {
    return [...this.photosByUserNumber.keys()];
  }

  createUser(body: Buffer): SubStatusCode {
    const { employeeNo } = recordSchema.parse(JSON.parse(body.toString())).UserInfo;
    if (this.photosByUserNumber.has(employeeNo)) return 'employeeNoAlreadyExist';
    this.photosByUserNumber.set(employeeNo, null);
    return 'ok';
  }

  deleteUsers(body: Buffer): SubStatusCode {
    const users = deletionSchema.parse(JSON.parse(body.toString())).UserInfoDelCond.EmployeeNoList;
    if (users.some(({ employeeNo }) => !this.photosByUserNumber.has(employeeNo)))
      return 'employeeNoNotExist';
    for (const { employeeNo } of users) this.photosByUserNumber.delete(employeeNo);
    return 'ok';
  }

  searchUsers(body: Buffer): object {
    const search = searchSchema.parse(JSON.parse(body.toString())).UserInfoSearchCond;
    const UserInfo = this.userNumbers
      .slice(search.searchResultPosition, search.searchResultPosition + search.maxResults)
      .map((employeeNo) => ({ employeeNo }));
    const totalMatches = this.photosByUserNumber.size;
    return { UserInfoSearch: { numOfMatches: UserInfo.length, totalMatches, UserInfo } };
  }

  storeFace(body: Buffer): SubStatusCode {
    const [, record = '', photo = ''] = FACE_UPLOAD_PATTERN.exec(body.toString('latin1')) ?? [];
    const { FPID } = faceSchema.parse(JSON.parse(record));
    if (!this.photosByUserNumber.has(FPID)) return 'employeeNoNotExist';
    if (photo.length > MAX_PHOTO_BYTES) return 'badParameters';
    if (this.refusesPhotos) return 'SubpicAnalysisModelingError';
    this.photosByUserNumber.set(FPID, Buffer.from(photo, 'latin1'));
    return 'ok';
  }

  searchFaces(body: Buffer): object {
    const { FPID } = faceSchema.parse(JSON.parse(body.toString()));
    return { totalMatches: this.photosByUserNumber.get(FPID) ? 1 : 0 };
  }
}
