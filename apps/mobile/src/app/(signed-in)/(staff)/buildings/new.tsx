export { NewBuildingScreen as default } from '../../../../features/roster/building-form-screens';
