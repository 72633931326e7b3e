export { BankAccountReviewScreen as default } from '../../../../../features/bank-accounts/BankAccountReviewScreen';
