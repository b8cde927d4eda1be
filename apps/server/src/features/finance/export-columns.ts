import { BILL_FIELD_NAMES, BILL_STATUS_NAMES } from '@homeward/contracts/bills';
import type { Language, Localized } from '@homeward/contracts/common';
import { formatReceiptNumber, PAYMENT_METHOD_NAMES } from '@homeward/contracts/ledger';
import type { ExportedCell } from '../../spreadsheets/write-workbook';
import type { AddressedBillRow } from '../bills/columns';
import type { ExportedCredit, ExportedReceipt } from './export-repository';

export type Column<Row> = [
  name: Localized,
  getCell: (row: Row, language: Language) => ExportedCell,
];

const CHARGE_COLUMNS: Column<AddressedBillRow | ExportedReceipt>[] = [
  [{ zh: '楼栋', en: 'Building' }, ({ address }) => address?.buildingName ?? null],
  [{ zh: '单元', en: 'Unit' }, ({ address }) => address?.unitName ?? null],
  [{ zh: '房号', en: 'Room' }, ({ address }) => address?.roomNumber ?? null],
  [BILL_FIELD_NAMES.item, ({ item }) => item],
  [BILL_FIELD_NAMES.period, ({ period }) => period],
  [BILL_FIELD_NAMES.amount, ({ amountMinor }) => amountMinor],
];

const METHOD_COLUMN: Column<ExportedReceipt | ExportedCredit> = [
  BILL_FIELD_NAMES.method,
  ({ method }, language) => PAYMENT_METHOD_NAMES[method][language],
];

export const BILL_COLUMNS: Column<AddressedBillRow>[] = [
  ...CHARGE_COLUMNS,
  [{ zh: '未缴金额', en: 'Outstanding' }, ({ dueMinor }) => dueMinor],
  [BILL_FIELD_NAMES.dueDate, ({ dueDate }) => dueDate],
  [{ zh: '状态', en: 'Status' }, ({ status }, language) => BILL_STATUS_NAMES[status][language]],
];

export const RECEIPT_COLUMNS: Column<ExportedReceipt>[] = [
  [BILL_FIELD_NAMES.receiptNumber, ({ receiptNumber }) => formatReceiptNumber(receiptNumber)],
  [BILL_FIELD_NAMES.confirmedAt, ({ localTime }) => localTime],
  ...CHARGE_COLUMNS,
  METHOD_COLUMN,
  [
    { zh: '已退款', en: 'Refunded' },
    ({ refundedAt, amountMinor }) => (refundedAt ? amountMinor : 0),
  ],
  [{ zh: '退款原因', en: 'Refund reason' }, ({ refundReason }) => refundReason],
];

export const CREDIT_COLUMNS: Column<ExportedCredit>[] = [
  [{ zh: '到账日期', en: 'Received' }, ({ receivedDate }) => receivedDate],
  METHOD_COLUMN,
  [{ zh: '付款人', en: 'Payer' }, ({ payerName }) => payerName],
  [{ zh: '附言', en: 'Memo' }, ({ memo }) => memo],
  [BILL_FIELD_NAMES.amount, ({ amountMinor }) => amountMinor],
  [
    { zh: '已入账', en: 'Applied' },
    ({ amountMinor, unappliedMinor, refundedMinor }) =>
      amountMinor - unappliedMinor - refundedMinor,
  ],
  [{ zh: '未入账', en: 'Unapplied' }, ({ unappliedMinor }) => unappliedMinor],
  [{ zh: '已退款', en: 'Refunded' }, ({ refundedMinor }) => refundedMinor],
];
