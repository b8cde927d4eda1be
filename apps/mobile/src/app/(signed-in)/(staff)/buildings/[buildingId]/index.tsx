export { BuildingScreen as default } from '../../../../../features/roster/building-screen';
