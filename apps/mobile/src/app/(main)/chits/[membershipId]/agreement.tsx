export { AgreementScreen as default } from '../../../../features/agreements/AgreementScreen';
