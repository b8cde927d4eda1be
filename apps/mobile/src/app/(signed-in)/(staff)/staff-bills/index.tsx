export { StaffBillListScreen as default } from '../../../../features/finance/staff-bill-list-screen';
