export { EditUnitScreen as default } from '../../../../../../features/roster/unit-form-screens';
