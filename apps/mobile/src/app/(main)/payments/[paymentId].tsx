export { PaymentScreen as default } from '../../../features/payments/status/PaymentScreen';
