export { BuildingListScreen as default } from '../../../../features/roster/building-screens';
