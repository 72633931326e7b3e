export { GroupImportScreen as default } from '../../../features/group-imports/GroupImportScreen';
