export { RefundQueueScreen as default } from '../../../../features/refunds/RefundQueueScreen';
