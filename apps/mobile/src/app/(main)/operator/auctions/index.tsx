export { AuctionMonitorScreen as default } from '../../../../features/operator-auctions/AuctionMonitorScreen';
