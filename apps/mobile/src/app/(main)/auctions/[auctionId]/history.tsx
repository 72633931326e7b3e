export { BidHistoryScreen as default } from '../../../../features/auctions/BidHistoryScreen';
