export { ApplicationScreen as default } from '../../../../features/bindings/application-screen';
