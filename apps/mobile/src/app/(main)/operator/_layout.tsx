export { OperatorLayout as default } from '../../../navigation/OperatorLayout';
