import { compoundParamsSchema } from '@homeward/contracts/compounds';
import {
  type ImportKind,
  type ImportProgress,
  importProgressSchema,
  importQuerySchema,
  importReportSchema,
  MAX_SPREADSHEET_BYTES,
  templateQuerySchema,
} from '@homeward/contracts/imports';
import type { ServerContext } from '../../context';
import { getActor, getSession } from '../../http/authorization';
import { sendWorkbook } from '../../http/downloads';
import type { Api } from '../../http/http-server';
import { FILE_UPLOAD_SCHEMA, readUploadedFile } from '../../http/uploads';
import { TABLE_FORMATS } from '../../spreadsheets/formats';
import type { Importer } from './importer';
import { getProgress, resetProgress, updateProgress } from './progress-repository';
import { runImport } from './service';

/** The feature that owns `importer` calls it. */
export function registerImporterRoutes<Kind extends ImportKind>(
  api: Api,
  context: ServerContext,
  importer: Importer<Kind>,
): void {
  const { database, logger, spreadsheetWorker } = context;
  const path = `/compounds/:compoundId/imports/${importer.kind}`;
  const config = { access: importer.requiredRole };
  const params = compoundParamsSchema;

  api.post(
    path,
    {
      config,
      schema: {
        ...FILE_UPLOAD_SCHEMA,
        description: 'Previews or applies one XLSX, XLS or CSV file.',
        params,
        querystring: importQuerySchema,
        response: { 200: importReportSchema },
      },
    },
    async (request) => {
      const staff = getActor(request);

      // The import does not wait for it, because that needs a second connection.
      function saveProgress(progress: ImportProgress): void {
        updateProgress(database, staff.userId, progress).catch((error: unknown) =>
          logger.warn({ err: error }, 'Saving import progress failed'),
        );
      }

      await resetProgress(database, staff.userId);
      const file = await readUploadedFile(request, MAX_SPREADSHEET_BYTES, 'spreadsheetTooLarge');
      return runImport(context, importer, {
        staff,
        file,
        ...request.query,
        onProgress: saveProgress,
      });
    },
  );

  api.get(
    `${path}/template`,
    { config, schema: { params, querystring: templateQuerySchema } },
    async (request, reply) => {
      const { instructions, header } =
        TABLE_FORMATS[importer.kind].template[request.query.language];
      const workbook = await spreadsheetWorker.writeWorkbook([[[instructions], header]]);
      return sendWorkbook(reply, `${importer.kind}-template`, workbook);
    },
  );
}

export function registerProgressRoute(api: Api, { database }: ServerContext): void {
  api.get(
    '/import-progress',
    {
      config: { access: 'signedIn' },
      schema: {
        description: 'Returns the progress of the caller’s latest import.',
        response: { 200: importProgressSchema },
      },
    },
    (request) => getProgress(database, getSession(request).userId),
  );
}
