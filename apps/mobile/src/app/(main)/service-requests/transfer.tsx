export { TransferScreen as default } from '../../../features/service-requests/TicketRequestScreens';
