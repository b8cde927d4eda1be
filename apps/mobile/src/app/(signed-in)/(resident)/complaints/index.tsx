export { ComplaintListScreen as default } from '../../../../features/tickets/ticket-list-screens';
