export { UnreadableRowsScreen as default } from '../../../../../features/bank-credits/import/UnreadableRowsScreen';
