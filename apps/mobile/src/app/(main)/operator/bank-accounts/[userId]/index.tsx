export { BankAccountReviewScreen as default } from '../../../../../features/bank-accounts/operator/BankAccountReviewScreen';
