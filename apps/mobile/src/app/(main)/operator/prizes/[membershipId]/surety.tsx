export { EnterSuretyScreen as default } from '../../../../../features/prizes/surety/SuretyScreen';
