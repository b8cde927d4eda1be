export { PhoneDirectoryScreen as default } from '../../../features/phones/phone-directory-screen';
