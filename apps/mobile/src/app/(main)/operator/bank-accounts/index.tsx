export { BankAccountQueueScreen as default } from '../../../../features/bank-accounts/operator/BankAccountQueueScreen';
