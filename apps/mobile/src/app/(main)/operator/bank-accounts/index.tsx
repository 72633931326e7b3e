export { BankAccountQueueScreen as default } from '../../../../features/bank-accounts/BankAccountQueueScreen';
