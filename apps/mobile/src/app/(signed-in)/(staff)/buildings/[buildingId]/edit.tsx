export { EditBuildingScreen as default } from '../../../../../features/roster/building-form-screens';
