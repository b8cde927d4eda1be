import {
  type ImportKind,
  type ImportMode,
  type ImportProgress,
  type ImportReport,
  MAX_SPREADSHEET_BYTES,
  XLSX_MEDIA_TYPE,
} from '@homeward/contracts/imports';
import type { Topic } from '@homeward/contracts/realtime';
import { useMutation, useQuery } from '@tanstack/react-query';
import { getData } from '../../api/api-client';
import { ApiError } from '../../api/api-error';
import type { Mutation } from '../../api/query-types';
import { useFormat } from '../../i18n/use-format';
import type { PickedDocument } from '../../ports/documents';
import type { FileUpload } from '../../ports/network';
import { useServices } from '../../services/services';
import { useCompoundPath } from '../bindings/binding-selection';

const PROGRESS_INTERVAL_MS = 600;

interface ImportRequest extends Pick<FileUpload, 'onProgress'> {
  file: PickedDocument;
  mode: ImportMode;
}

export function useImport(
  kind: ImportKind,
  topics: Topic[],
): Mutation<ImportRequest, ImportReport> {
  const { api, createUploadOptions } = useServices();
  const path = useCompoundPath();
  return useMutation({
    async mutationFn({ file: { uri, byteCount = 0 }, mode, onProgress }) {
      if (byteCount > MAX_SPREADSHEET_BYTES) {
        throw new ApiError(
          'spreadsheetTooLarge',
          `byteCount must be at most ${MAX_SPREADSHEET_BYTES}, received ${byteCount}`,
        );
      }
      return getData(
        api.POST(`/api/v1/compounds/{compoundId}/imports/${kind}`, {
          params: { path, query: { mode } },
          ...createUploadOptions({ uri, onProgress }),
        }),
      );
    },
    meta: { topics },
  });
}

/** Polls while the calling component is mounted. */
export function useImportProgress(): ImportProgress | undefined {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/import-progress',
      {},
      { refetchInterval: PROGRESS_INTERVAL_MS, gcTime: 0 },
    ),
  ).data;
}

/** Returns a function that opens the share sheet with a downloaded XLSX file. */
export function useShareWorkbook(): (
  baseName: string,
  download: Promise<{ data?: ArrayBuffer }>,
) => Promise<void> {
  const { documents } = useServices();
  return async (baseName, download) =>
    documents.shareDocument({
      name: `${baseName}.xlsx`,
      mediaType: XLSX_MEDIA_TYPE,
      content: await getData(download),
    });
}

export function useShareTemplate(kind: ImportKind, baseName: string): Mutation {
  const { longTimeoutApi } = useServices();
  const shareWorkbook = useShareWorkbook();
  const params = { path: useCompoundPath(), query: { language: useFormat().language } };
  return useMutation({
    mutationFn: () =>
      shareWorkbook(
        baseName,
        longTimeoutApi.GET(`/api/v1/compounds/{compoundId}/imports/${kind}/template`, {
          params,
          parseAs: 'arrayBuffer',
        }),
      ),
  });
}
