export { CreditScreen as default } from '../../../../../features/reconciliation/credit-screen';
