export { NotificationListScreen as default } from '../../../features/notifications/notification-list-screen';
