export { NotificationPreferenceScreen as default } from '../../../features/notifications/preference-screen';
