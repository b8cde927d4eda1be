export { PrivacyPolicyScreen as default } from '../features/privacy/privacy-policy-screen';
