export { BranchLocatorScreen as default } from '../../features/support/BranchLocatorScreen';
