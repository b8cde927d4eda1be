export { EmailCodeScreen as default } from '../../../features/accounts/email-screens';
