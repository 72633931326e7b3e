export { UpiAddressScreen as default } from '../../../features/settings/UpiAddressScreen';
