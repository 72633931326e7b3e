export { RescheduleScreen as default } from '../../../../../features/operator-auctions/RescheduleScreen';
