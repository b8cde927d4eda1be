export { ResidenceScreen as default } from '../../../../../features/roster/residence-screen';
