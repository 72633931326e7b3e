export { AuctionRoomScreen as default } from '../../../../features/auctions/AuctionRoomScreen';
