export { BillDetailScreen as default } from '../../../../../features/bills/bill-detail-screen';
