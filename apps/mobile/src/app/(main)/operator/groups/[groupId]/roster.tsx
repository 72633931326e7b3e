export { RosterScreen as default } from '../../../../../features/groups/RosterScreen';
