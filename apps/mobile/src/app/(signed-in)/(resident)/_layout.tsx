export { ResidentLayout as default } from '../../../features/navigation/binding-layouts';
