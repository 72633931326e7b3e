export { MatchScreen as default } from '../../../../features/group-imports/holders/MatchScreen';
