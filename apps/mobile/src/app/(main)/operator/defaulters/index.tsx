export { DefaulterListScreen as default } from '../../../../features/defaulters/DefaulterListScreen';
