export { EditBranchScreen as default } from '../../../../features/branches/EditBranchScreen';
