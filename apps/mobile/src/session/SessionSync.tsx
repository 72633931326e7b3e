import { useEffect } from 'react';

import { useApiQuery, useCommand, useIsSocketConnected, useLiveUpdates } from '../api';
import { useSessionState, useSessionStore } from './SessionProvider';

function useUserRefresh(): void {
  const store = useSessionStore();
  const { data: user } = useApiQuery('/me', {}, { isPersisted: false });

  useEffect(() => {
    if (user !== undefined) void store.saveUser(user);
  }, [store, user]);
}

/** The server writes push messages and documents in the account's language. */
function useLanguageUpload(): void {
  const store = useSessionStore();
  const language = useSessionState((state) => state.unsavedLanguage);
  const isConnected = useIsSocketConnected();
  const { mutate: updateProfile } = useCommand('patch', '/me');

  useEffect(() => {
    if (language === null || !isConnected) return;
    updateProfile(
      { body: { language } },
      {
        onSuccess(user) {
          void store.saveUser(user);
          if (store.getState().unsavedLanguage === language) void store.setUnsavedLanguage(null);
        },
      },
    );
  }, [store, updateProfile, language, isConnected]);
}

/** Synchronizes the phone and the server for as long as a user is signed in. */
export function SessionSync() {
  useLiveUpdates();
  useUserRefresh();
  useLanguageUpload();
  return null;
}
