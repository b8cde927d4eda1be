export { StaffFormScreen as default } from '../../../../features/staff/staff-form-screens';
