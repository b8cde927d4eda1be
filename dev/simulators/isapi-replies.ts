import type { ServerResponse } from 'node:http';

const STATUS_CODES = {
  ok: 1,
  deviceError: 3,
  notSupport: 4,
  badParameters: 6,
  employeeNoAlreadyExist: 6,
  employeeNoNotExist: 6,
  SubpicAnalysisModelingError: 6,
};
export type SubStatusCode = keyof typeof STATUS_CODES;

/** Uses HTTP status 200 even for a failure, so that only the body tells the result. */
export function sendXmlStatus(response: ServerResponse, subStatusCode: SubStatusCode): void {
  response.end(`<?xml version="1.0" encoding="UTF-8"?>
<ResponseStatus version="2.0" xmlns="http://www.isapi.org/ver20/XMLSchema">
  <statusCode>${STATUS_CODES[subStatusCode]}</statusCode>
  <subStatusCode>${subStatusCode}</subStatusCode>
</ResponseStatus>`);
}

/** `reply` is a document, or the status of a command. */
export function sendJsonReply(response: ServerResponse, reply: object | SubStatusCode): void {
  if (typeof reply === 'object') return void response.end(JSON.stringify(reply));
  const status = { statusCode: STATUS_CODES[reply], subStatusCode: reply };
  response.writeHead(reply === 'ok' ? 200 : 400).end(JSON.stringify(status));
}
