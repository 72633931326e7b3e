export { AuthorizedBidScreen as default } from '../../../../../features/operator-auctions/AuthorizedBidScreen';
