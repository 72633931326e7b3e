export { ChangeBankAccountScreen as default } from '../../../features/bank-accounts/ChangeBankAccountScreen';
