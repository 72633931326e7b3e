export { LostSimScreen as default } from '../../../../../features/service-requests/operator/LostSimScreen';
