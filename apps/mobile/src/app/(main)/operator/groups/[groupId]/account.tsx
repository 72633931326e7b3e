export { GroupAccountScreen as default } from '../../../../../features/records/GroupAccountScreen';
