export { AuctionBanner } from './AuctionBanner';
