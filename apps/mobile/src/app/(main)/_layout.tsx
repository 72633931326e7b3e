export { MainLayout as default } from '../../navigation/MainLayout';

/** Puts the tabs under a screen that a link opened, so that Back leads to them. */
export const unstable_settings = { anchor: '(tabs)' };
