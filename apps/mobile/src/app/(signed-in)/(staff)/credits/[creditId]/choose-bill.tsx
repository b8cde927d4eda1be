export { BillPickerScreen as default } from '../../../../../features/reconciliation/bill-picker-screen';
