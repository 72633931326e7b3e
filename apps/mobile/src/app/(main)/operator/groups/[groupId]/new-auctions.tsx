export { SchedulerScreen as default } from '../../../../../features/operator-auctions/SchedulerScreen';
