export { StatementImportScreen as default } from '../../../../../features/bank-credits/import/StatementImportScreen';
