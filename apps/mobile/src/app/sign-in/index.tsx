export { SignInScreen as default } from '../../features/sessions/sign-in-screen';
