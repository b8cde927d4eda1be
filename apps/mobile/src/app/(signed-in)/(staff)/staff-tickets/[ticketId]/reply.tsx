export { StaffReplyScreen as default } from '../../../../../features/tickets/reply-screens';
