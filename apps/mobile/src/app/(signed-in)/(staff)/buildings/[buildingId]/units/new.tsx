export { NewUnitScreen as default } from '../../../../../../features/roster/unit-form-screens';
