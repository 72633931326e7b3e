export { PaymentQueueScreen as default } from '../../../../features/operator-payments/PaymentQueueScreen';
