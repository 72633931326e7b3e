export { MatchQueueScreen as default } from '../../../../features/group-imports/holders/MatchQueueScreen';
