export { IssueBillsScreen as default } from '../../../../features/finance/issue-bills-screen';
