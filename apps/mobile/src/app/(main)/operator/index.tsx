export { OperatorHomeScreen as default } from '../../../features/operator-home/OperatorHomeScreen';
