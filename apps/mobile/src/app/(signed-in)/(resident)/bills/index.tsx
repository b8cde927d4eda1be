export { BillListScreen as default } from '../../../../features/bills/bill-list-screen';
