import { XLSX_MEDIA_TYPE } from '@homeward/contracts/imports';
import type { FastifyReply } from 'fastify';

/** `baseName` goes into a header, so it must not be user text. */
export function sendWorkbook(
  reply: FastifyReply,
  baseName: string,
  workbook: Buffer,
): FastifyReply {
  return reply
    .type(XLSX_MEDIA_TYPE)
    .header('content-disposition', `attachment; filename="${baseName}.xlsx"`)
    .send(workbook);
}
