export { CreditListScreen as default } from '../../../../features/bank-credits/review/CreditListScreen';
