export type { User } from './session-storage';
export { useCurrentUser, useOptionalUser, useSessionStore, useSignOut } from './SessionProvider';
export { useActionBlocker } from './use-action-blocker';
export { useAppLanguage } from './use-app-language';
