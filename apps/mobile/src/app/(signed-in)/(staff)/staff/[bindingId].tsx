export { StaffEditScreen as default } from '../../../../features/staff/staff-form-screens';
