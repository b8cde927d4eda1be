import type {
  BillBatch,
  BillBatchPreview,
  ReminderResult,
  ReminderScope,
  StaffBillDetail,
} from '@homeward/contracts/bills';
import {
  type CollectionReport,
  EXPORT_NAMES,
  type ExportSelection,
} from '@homeward/contracts/finance';
import type { CounterPayment, ReceiptRefund, VoidRequest } from '@homeward/contracts/ledger';
import { type MutationMeta, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { getData } from '../../api/api-client';
import type { Mutation, Query } from '../../api/query-types';
import { useRequestId } from '../../api/use-request-id';
import { toCalendarDate, useFormat } from '../../i18n/use-format';
import { useServices } from '../../services/services';
import { useCompoundPath } from '../bindings/binding-selection';
import { useShareWorkbook } from '../imports/queries';

const BILL_PATH = '/api/v1/compounds/{compoundId}/bills/{billId}';
const PREVIEW_DELAY_MS = 300;
const meta: MutationMeta = { topics: ['bills'] };

export function useCollectionReport(): Query<CollectionReport> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/compounds/{compoundId}/collection-report',
      { params: { path: useCompoundPath() } },
      { meta: { ...meta, isPersisted: true } },
    ),
  );
}

export function useStaffBill(billId: string): Query<StaffBillDetail> {
  const { apiQueries } = useServices();
  const params = { path: { ...useCompoundPath(), billId } };
  return useQuery(apiQueries.queryOptions('get', BILL_PATH, { params }, { meta }));
}

/** It has no data while `batch` is undefined, or until typing has paused. */
export function useBatchPreview(batch: BillBatch | undefined): Query<BillBatchPreview> {
  const { api } = useServices();
  const params = { path: useCompoundPath() };
  const json = JSON.stringify(batch ?? null);
  const [debouncedJson] = useDebounce(json, PREVIEW_DELAY_MS);
  const body = json === debouncedJson ? batch : undefined;
  return useQuery({
    queryKey: ['billBatchPreview', params, json],
    queryFn: body
      ? () =>
          getData(api.POST('/api/v1/compounds/{compoundId}/bill-batches/preview', { params, body }))
      : skipToken,
    gcTime: 0,
  });
}

export function useIssueBatch(): Mutation<BillBatch> {
  const { longTimeoutApi } = useServices();
  const params = { path: useCompoundPath() };
  const requestId = useRequestId();
  return useMutation({
    mutationFn: (batch) =>
      longTimeoutApi.POST('/api/v1/compounds/{compoundId}/bill-batches', {
        params,
        body: { ...batch, requestId },
      }),
    meta,
  });
}

export function useSendReminders(): Mutation<ReminderScope, ReminderResult> {
  const { api } = useServices();
  const params = { path: useCompoundPath() };
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST('/api/v1/compounds/{compoundId}/bill-reminders', { params, body })),
  });
}

export function useRecordCounterPayment(
  billId: string,
): Mutation<Omit<CounterPayment, 'requestId'>> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), billId } };
  const requestId = useRequestId();
  return useMutation({
    mutationFn: (payment) =>
      api.POST(`${BILL_PATH}/counter-payments`, { params, body: { ...payment, requestId } }),
    meta,
  });
}

export function useVoidBill(billId: string): Mutation<VoidRequest> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), billId } };
  return useMutation({
    mutationFn: (body) => api.POST(`${BILL_PATH}/void`, { params, body }),
    meta,
  });
}

export function useRefundReceipt(receiptId: string): Mutation<ReceiptRefund> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), receiptId } };
  return useMutation({
    mutationFn: (body) =>
      api.POST('/api/v1/compounds/{compoundId}/receipts/{receiptId}/refund', { params, body }),
    meta,
  });
}

export function useShareExport(): (selection: ExportSelection) => Promise<void> {
  const { longTimeoutApi } = useServices();
  const { language } = useFormat();
  const shareWorkbook = useShareWorkbook();
  const path = useCompoundPath();
  return (selection) =>
    shareWorkbook(
      `${EXPORT_NAMES[selection.kind][language]} ${toCalendarDate(Date.now())}`,
      longTimeoutApi.GET('/api/v1/compounds/{compoundId}/finance-export', {
        params: { path, query: { ...selection, language } },
        parseAs: 'arrayBuffer',
      }),
    );
}
