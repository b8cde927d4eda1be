export { ResidentReplyScreen as default } from '../../../../../features/tickets/reply-screens';
