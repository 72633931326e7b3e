export type { User } from './session-storage';
export { useCurrentUser, useOptionalUser, useSessionStore } from './SessionProvider';
export { useActionBlocker } from './use-action-blocker';
export { useAppLanguage } from './use-app-language';
