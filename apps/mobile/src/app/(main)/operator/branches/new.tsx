export { BranchEditor as default } from '../../../../features/branches/BranchEditor';
