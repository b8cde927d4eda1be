export { SignInCodeScreen as default } from '../../features/sessions/sign-in-code-screen';
