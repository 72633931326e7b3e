export { DefaulterScreen as default } from '../../../../features/defaulters/DefaulterScreen';
