export { PayerSearchScreen as default } from '../../../../features/bank-credits/review/PayerSearchScreen';
