export { VacantTicketsScreen as default } from '../../features/explore/VacantTicketsScreen';
