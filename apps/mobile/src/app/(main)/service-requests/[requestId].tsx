export { RequestScreen as default } from '../../../features/service-requests/RequestScreen';
