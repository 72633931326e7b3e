export { EnterBankAccountScreen as default } from '../../../../../features/bank-accounts/operator/EnterBankAccountScreen';
