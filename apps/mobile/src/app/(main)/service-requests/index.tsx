export { RequestListScreen as default } from '../../../features/service-requests/RequestListScreen';
