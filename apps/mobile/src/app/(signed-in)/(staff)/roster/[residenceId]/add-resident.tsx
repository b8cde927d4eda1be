export { AddResidentScreen as default } from '../../../../../features/roster/add-resident-screen';
