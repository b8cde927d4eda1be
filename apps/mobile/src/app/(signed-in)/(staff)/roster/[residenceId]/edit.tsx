export { EditResidenceScreen as default } from '../../../../../features/roster/residence-form-screens';
