export { RequestReviewScreen as default } from '../../../../features/service-requests/operator/RequestReviewScreen';
