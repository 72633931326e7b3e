export { TicketScreen as default } from '../../../../features/groups/TicketScreen';
