export { PrizeQueueScreen as default } from '../../../../features/prizes/operator/PrizeQueueScreen';
