export { PostponeScreen as default } from '../../../../../features/operator-auctions/PostponeScreen';
