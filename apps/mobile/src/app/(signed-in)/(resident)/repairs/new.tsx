export { NewRepairScreen as default } from '../../../../features/tickets/new-ticket-screens';
