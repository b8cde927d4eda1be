export { StaffLayout as default } from '../../../features/navigation/binding-layouts';
