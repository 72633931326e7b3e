export { KycReviewScreen as default } from '../../../../features/kyc/operator/KycReviewScreen';
