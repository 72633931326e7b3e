export { OperatorBranchListScreen as default } from '../../../../features/branches/OperatorBranchListScreen';
