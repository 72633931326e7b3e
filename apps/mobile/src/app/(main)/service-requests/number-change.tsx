export { NumberChangeScreen as default } from '../../../features/service-requests/NumberChangeScreen';
