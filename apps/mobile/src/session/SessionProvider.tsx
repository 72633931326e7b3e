import { createContext, use, useSyncExternalStore, type PropsWithChildren } from 'react';

import type { User } from './session-storage';
import type { SessionState, SessionStore } from './session-store';

const SessionContext = createContext<SessionStore | null>(null);

export function SessionProvider({ store, children }: PropsWithChildren<{ store: SessionStore }>) {
  return <SessionContext value={store}>{children}</SessionContext>;
}

export function useSessionStore(): SessionStore {
  const store = use(SessionContext);
  if (store === null) throw new Error('Session hooks must be called inside SessionProvider');
  return store;
}

export function useSessionState<Value>(selectValue: (state: SessionState) => Value): Value {
  const store = useSessionStore();
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getState()));
}

/** Returns null when nobody is signed in. */
export function useOptionalUser(): User | null {
  return useSessionState(({ session }) => session?.user ?? null);
}

export function useCurrentUser(): User {
  const user = useOptionalUser();
  if (user === null) throw new Error('useCurrentUser must be called in a route under (main)');
  return user;
}
