export { BindingDetailScreen as default } from '../../../features/bindings/binding-status-screen';
