export { StaffBillScreen as default } from '../../../../../features/finance/staff-bill-screen';
