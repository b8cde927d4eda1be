export { AttendeeListScreen as default } from '../../../../../features/posts/attendee-list-screen';
