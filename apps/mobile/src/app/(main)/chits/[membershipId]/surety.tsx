export { SuretyScreen as default } from '../../../../features/prizes/surety/SuretyScreen';
