export { RefundScreen as default } from '../../../../features/refunds/RefundScreen';
