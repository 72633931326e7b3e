export { ExportScreen as default } from '../../../../features/records/ExportScreen';
