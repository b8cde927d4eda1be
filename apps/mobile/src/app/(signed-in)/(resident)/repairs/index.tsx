export { RepairListScreen as default } from '../../../../features/tickets/ticket-list-screens';
