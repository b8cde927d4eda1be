import type { DriverConnection } from '@homeward/contracts/doors';
import XMLBuilder from 'fast-xml-builder';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { DeviceError } from '../ports/device-error';
import { type DeviceRequest, fetchDeviceReply, type RequestBody } from './device-http-client';

const DEFAULT_TIMEOUT_MS = 8_000;
const SUCCESS_STATUS_CODES = [0, 1];

export type IsapiConnection = DriverConnection<'hikvision'>;
export type IsapiRequest = Pick<DeviceRequest, 'method' | 'path' | 'body'> & {
  deadline?: AbortSignal;
};

/** XML has only text, and some firmware quotes numbers in JSON too. */
export const isapiIntegerSchema = z.union([
  z.int().nonnegative(),
  z
    .string()
    .regex(/^\d{1,15}$/)
    .transform(Number),
]);

const statusSchema = z.object({
  statusCode: isapiIntegerSchema,
  subStatusCode: z.string().default(''),
});
type IsapiStatus = z.infer<typeof statusSchema>;

const statusReplySchema = z.union([
  statusSchema,
  z.object({ ResponseStatus: statusSchema }).transform((reply) => reply.ResponseStatus),
]);

/** A failure that the device reported in its reply. */
export class IsapiError extends DeviceError {
  readonly status: IsapiStatus;

  constructor(path: string, status: IsapiStatus) {
    super(
      status.subStatusCode === 'notSupport' ? 'unsupported' : 'rejected',
      `${path} returned statusCode ${status.statusCode}, subStatusCode ${status.subStatusCode}`,
    );
    this.status = status;
  }
}

export function toXmlBody(document: object): RequestBody {
  return { contentType: 'application/xml', content: new XMLBuilder().build(document) };
}

export function toJsonBody(document: object): RequestBody {
  return { contentType: 'application/json', content: JSON.stringify(document) };
}

/** Detects the format, because a JSON request can receive an XML error. */
function parseDocument(text: string): unknown {
  try {
    if (text.trimStart().startsWith('{')) return JSON.parse(text);
    return new XMLParser({ parseTagValue: false, processEntities: false }).parse(text);
  } catch {
    return undefined;
  }
}

export async function sendIsapiRequest<Reply>(
  connection: IsapiConnection,
  { deadline = AbortSignal.timeout(DEFAULT_TIMEOUT_MS), ...request }: IsapiRequest,
  replySchema: z.ZodType<Reply>,
): Promise<Reply> {
  const { statusCode, text } = await fetchDeviceReply({ ...connection, ...request, deadline });
  const document = parseDocument(text);

  const status = statusReplySchema.safeParse(document).data;
  if (status && !SUCCESS_STATUS_CODES.includes(status.statusCode))
    throw new IsapiError(request.path, status);

  const reply = replySchema.safeParse(document);
  if (statusCode === 200 && reply.success) return reply.data;
  throw new DeviceError(
    'rejected',
    `${request.path} returned an unexpected reply with HTTP status ${statusCode}`,
  );
}

/** For a request whose only reply is a status. */
export async function sendIsapiCommand(
  connection: IsapiConnection,
  request: IsapiRequest,
): Promise<void> {
  await sendIsapiRequest(connection, request, statusReplySchema);
}
