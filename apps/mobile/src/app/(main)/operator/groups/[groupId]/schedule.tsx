export { GroupCalendarScreen as default } from '../../../../../features/operator-auctions/GroupCalendarScreen';
