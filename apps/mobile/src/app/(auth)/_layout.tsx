export { AuthLayout as default } from '../../navigation/AuthLayout';

export const unstable_settings = { anchor: 'sign-in' };
