export { SignInCodeScreen as default } from '../../features/auth/SignInCodeScreen';
