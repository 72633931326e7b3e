export { ChitDetailScreen as default } from '../../../../features/chits/detail/ChitDetailScreen';
