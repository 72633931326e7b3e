export { StatementPickerScreen as default } from '../../../../features/bank-credits/import/StatementPickerScreen';
