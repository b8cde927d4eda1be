export { BuildingListScreen as default } from '../../../../features/roster/building-list-screen';
