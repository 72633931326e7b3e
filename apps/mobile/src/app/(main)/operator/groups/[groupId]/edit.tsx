export { EditGroupScreen as default } from '../../../../../features/groups/EditGroupScreen';
