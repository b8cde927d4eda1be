export { NewComplaintScreen as default } from '../../../../features/tickets/new-ticket-screens';
