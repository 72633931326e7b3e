export { PayScreen as default } from '../../../../features/payments/checkout/PayScreen';
