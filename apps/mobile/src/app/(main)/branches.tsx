export { BranchLocatorScreen as default } from '../../features/branches/locator/BranchLocatorScreen';
