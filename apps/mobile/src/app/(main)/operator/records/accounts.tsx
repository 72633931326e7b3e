export { AccountListScreen as default } from '../../../../features/records/AccountListScreen';
