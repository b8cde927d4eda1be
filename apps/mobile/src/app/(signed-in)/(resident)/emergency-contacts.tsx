export { EmergencyContactsScreen as default } from '../../../features/emergency-contacts/emergency-contacts-screen';
