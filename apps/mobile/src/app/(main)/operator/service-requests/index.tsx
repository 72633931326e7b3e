export { RequestQueueScreen as default } from '../../../../features/service-requests/operator/RequestQueueScreen';
