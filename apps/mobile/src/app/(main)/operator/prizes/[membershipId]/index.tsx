export { PrizeScreen as default } from '../../../../../features/prizes/operator/PrizeScreen';
