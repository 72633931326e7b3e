export { RecordPaymentScreen as default } from '../../../features/operator-payments/RecordPaymentScreen';
