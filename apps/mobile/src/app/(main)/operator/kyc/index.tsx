export { KycQueueScreen as default } from '../../../../features/kyc/operator/KycQueueScreen';
