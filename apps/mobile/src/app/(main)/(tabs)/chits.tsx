export { MyChitsScreen as default } from '../../../features/chits/MyChitsScreen';
