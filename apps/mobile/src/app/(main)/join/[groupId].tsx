export { JoinScreen as default } from '../../../features/payments/checkout/JoinScreen';
