export { PledgeReleaseScreen as default } from '../../../features/service-requests/TicketRequestScreens';
