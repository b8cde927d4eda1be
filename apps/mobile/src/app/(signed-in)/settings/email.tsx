export { EmailScreen as default } from '../../../features/accounts/email-screens';
