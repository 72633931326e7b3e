export { ALERT_APPEARANCES } from './alert-appearances';
export { NotificationPermissionNotice } from './NotificationPermissionNotice';
export { NotificationPrompt } from './NotificationPrompt';
export { NotificationSync } from './NotificationSync';
export { useOpenAlert } from './use-open-alert';
