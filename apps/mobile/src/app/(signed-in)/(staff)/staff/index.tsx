export { StaffListScreen as default } from '../../../../features/staff/staff-list-screen';
