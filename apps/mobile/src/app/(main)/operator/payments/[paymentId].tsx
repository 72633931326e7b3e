export { OperatorPaymentScreen as default } from '../../../../features/operator-payments/OperatorPaymentScreen';
