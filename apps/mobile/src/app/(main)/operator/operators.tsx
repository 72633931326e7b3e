export { OperatorListScreen as default } from '../../../features/operators/OperatorListScreen';
