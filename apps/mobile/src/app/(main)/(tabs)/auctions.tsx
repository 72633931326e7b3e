export { AuctionListScreen as default } from '../../../features/auctions/AuctionListScreen';
