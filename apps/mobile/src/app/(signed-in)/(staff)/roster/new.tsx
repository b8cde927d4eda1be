export { NewResidenceScreen as default } from '../../../../features/roster/residence-form-screens';
