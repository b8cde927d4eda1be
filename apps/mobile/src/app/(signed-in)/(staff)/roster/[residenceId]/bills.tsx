export { ResidenceBillsScreen as default } from '../../../../../features/roster/residence-bills-screen';
