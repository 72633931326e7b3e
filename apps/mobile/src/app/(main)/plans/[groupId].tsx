export { PlanDetailScreen as default } from '../../../features/explore/PlanDetailScreen';
