export { BankAccountScreen as default } from '../../../features/bank-accounts/BankAccountScreen';
