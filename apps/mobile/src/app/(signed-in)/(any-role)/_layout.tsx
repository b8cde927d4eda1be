export { AnyRoleLayout as default } from '../../../features/navigation/binding-layouts';
