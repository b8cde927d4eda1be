export { PasswordCheckScreen as default } from '../../../features/scanning/password-check-screen';
