export { GroupScheduleScreen as default } from '../../../../../features/operator-auctions/GroupScheduleScreen';
