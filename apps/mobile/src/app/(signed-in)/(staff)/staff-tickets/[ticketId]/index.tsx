export { StaffTicketScreen as default } from '../../../../../features/tickets/staff-ticket-screen';
